import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON_STRINGS } from '../../constants/strings/common';
import { MICROPHONE_STRINGS } from '../../constants/strings/mainPanel';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import { usePlayback, useSettings } from '../../store';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The system does not say which device is its default, so that one is offered as stereo. */
const DEFAULT_DEVICE_CHANNEL_COUNT = 2;

interface RadioListProps<Value> {
  readonly title: string;
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

function RadioList<Value>({
  title,
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={title}>
      <Text variant="overline" color={COLORS.secondary}>
        {title}
      </Text>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <Text color={selected ? COLORS.ice : COLORS.text} style={styles.label}>
              {option.label}
            </Text>
            {selected && <Icon name="check" color={COLORS.ice} />}
          </Touchable>
        );
      })}
    </View>
  );
}

interface InputDialogProps {
  readonly visible: boolean;
  readonly onDismiss: () => void;
}

/** Chooses the input device and channel. Each choice takes effect at once. */
export function InputDialog({ visible, onDismiss }: InputDialogProps): ReactElement {
  const inputs = usePlayback((state) => state.inputs);
  const selectInput = usePlayback((state) => state.selectInput);
  const { deviceId, channel } = useSettings((state) => state.input);
  const channelCount =
    inputs.find(({ id }) => id === deviceId)?.channelCount ?? DEFAULT_DEVICE_CHANNEL_COUNT;
  return (
    <Dialog
      visible={visible}
      title={MICROPHONE_STRINGS.input}
      actions={[{ label: COMMON_STRINGS.done, onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      <RadioList
        title={MICROPHONE_STRINGS.device}
        options={[
          { value: null, label: MICROPHONE_STRINGS.defaultDevice },
          ...inputs.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={deviceId}
        onChange={(value) => selectInput({ deviceId: value, channel: null })}
      />
      {channelCount > 1 && (
        <RadioList
          title={MICROPHONE_STRINGS.channel}
          options={[
            { value: null, label: MICROPHONE_STRINGS.allChannels },
            ...Array.from({ length: channelCount }, (_, index) => ({
              value: index,
              label: MICROPHONE_STRINGS.describeChannel(index),
            })),
          ]}
          value={channel}
          onChange={(value) => selectInput({ deviceId, channel: value })}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.inner,
  },
  label: { flex: 1 },
});
