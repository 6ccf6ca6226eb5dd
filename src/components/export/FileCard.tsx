import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Source } from '../../audio/AudioEngine';
import { EXPORT_STRINGS as STRINGS } from '../../constants/strings/export';
import { COLORS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useExport, useSong } from '../../store';
import {
  LENGTH_RANGE,
  parseSeconds,
  TAIL_RANGE,
  type SecondsRange,
} from '../../store/export/exportJobRequest';
import { formatTime } from '../../utils/formatTime';
import { Card } from '../Card';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { TextField } from '../TextField';

interface SecondsFieldProps {
  readonly label: string;
  readonly range: SecondsRange;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

function SecondsField({ range, ...fieldProps }: SecondsFieldProps): ReactElement {
  const valid = parseSeconds(fieldProps.value, range) !== null;
  return (
    <TextField
      selectTextOnFocus
      inputMode="decimal"
      returnKeyType="done"
      hint={STRINGS.describeRange(range.min, range.max)}
      errorMessage={valid ? null : STRINGS.rangeError(range.min, range.max)}
      style={styles.column}
      {...fieldProps}
    />
  );
}

export function FileCard({ source }: { readonly source: Source }): ReactElement {
  const song = useSong((state) => state.song);
  const { format, lengthText, tailText } = useExport((state) => state.options);
  const setOptions = useExport((state) => state.setOptions);
  return (
    <Card title={STRINGS.fileTitle}>
      <View style={styles.row}>
        {source === 'song' && song ? (
          <View accessible style={styles.column}>
            <Text variant="label">{STRINGS.length}</Text>
            <View style={styles.fixedValue}>
              <Text>{STRINGS.wholeSong}</Text>
            </View>
            <Text variant="caption" color={COLORS.secondary}>
              {formatTime(song.durationSec)}
            </Text>
          </View>
        ) : (
          <SecondsField
            label={STRINGS.length}
            range={LENGTH_RANGE}
            value={lengthText}
            onChangeText={(text) => setOptions({ lengthText: text })}
          />
        )}
        <SecondsField
          label={STRINGS.tail}
          range={TAIL_RANGE}
          value={tailText}
          onChangeText={(text) => setOptions({ tailText: text })}
        />
      </View>
      <SegmentedControl
        label={STRINGS.format}
        options={STRINGS.formats}
        value={format}
        onChange={(value) => setOptions({ format: value })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1, gap: SPACING.sm },
  fixedValue: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
