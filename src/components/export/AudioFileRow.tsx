import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EXPORT_STRINGS as STRINGS } from '../../constants/strings/export';
import { COLORS, SPACING } from '../../constants/theme';
import { formatTime } from '../../utils/formatTime';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface AudioFileRowProps {
  readonly name: string;
  readonly durationSec: number;
  readonly onShare: () => void;
  readonly onDelete?: () => void;
}

export function AudioFileRow(props: AudioFileRowProps): ReactElement {
  const { name, durationSec, onShare, onDelete } = props;
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <Text variant="label">{name}</Text>
        <Text variant="value" color={COLORS.secondary}>
          {formatTime(durationSec)}
        </Text>
      </View>
      <IconButton
        outlined
        icon="export-variant"
        color={COLORS.ice}
        label={STRINGS.share(name)}
        onPress={onShare}
      />
      {onDelete && (
        <IconButton
          outlined
          icon="delete-outline"
          color={COLORS.danger}
          label={STRINGS.deleteRecording(name)}
          onPress={onDelete}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
