import { useState, type ReactElement } from 'react';
import {
  Modal,
  Pressable,
  StyleSheet,
  Text,
  TextInput,
  View,
} from 'react-native';
import type { TimePickerProps } from '../../src/platform/time';
import { leftToRightStyle } from '../../src/theme/metrics';

const PALETTES = {
  light: { surface: '#ffffff', text: '#1f1f1f', accent: '#07750d' },
  dark: { surface: '#303030', text: '#ffffff', accent: '#3ad04b' },
};

interface NumberSpinnerProps {
  label: string;
  text: string;
  valueCount: number;
  color: string;
  onChangeText(text: string): void;
}

function formatValue(value: number, valueCount: number): string {
  return String((value + valueCount) % valueCount).padStart(2, '0');
}

function NumberSpinner(props: NumberSpinnerProps): ReactElement {
  const { label, text, valueCount, color, onChangeText } = props;

  function renderAdjacentValue(step: number, action: string): ReactElement {
    const adjacentText = formatValue(Number(text) + step, valueCount);
    return (
      <Pressable
        role="button"
        aria-label={`${action} ${label.toLowerCase()}`}
        onPress={() => onChangeText(adjacentText)}
      >
        <Text style={[styles.value, styles.adjacentValue, { color }]}>
          {adjacentText}
        </Text>
      </Pressable>
    );
  }

  return (
    <View>
      {renderAdjacentValue(-1, 'Previous')}
      <TextInput
        aria-label={label}
        inputMode="numeric"
        maxLength={2}
        selectTextOnFocus
        value={text}
        onChangeText={typedText => onChangeText(typedText.replace(/\D/g, ''))}
        style={[styles.value, styles.currentValue, { color }]}
      />
      {renderAdjacentValue(1, 'Next')}
    </View>
  );
}

/** Android's spinner dialog. Its text fields have the labels "Hour" (0 to 23) and "Minute". */
export function FakeTimePicker(props: TimePickerProps): ReactElement {
  const [hourText, setHourText] = useState(props.time.slice(0, 2));
  const [minuteText, setMinuteText] = useState(props.time.slice(3));
  const { surface, text: color, accent } = PALETTES[props.colorScheme];

  function confirmTime(): void {
    const hour = formatValue(Number(hourText), 24);
    const minute = formatValue(Number(minuteText), 60);
    props.onConfirm(`${hour}:${minute}`);
  }

  function renderButton(label: string, onPress: () => void): ReactElement {
    return (
      <Pressable role="button" aria-label={label} onPress={() => onPress()}>
        <Text style={[styles.buttonLabel, { color: accent }]}>{label}</Text>
      </Pressable>
    );
  }

  return (
    <Modal transparent onRequestClose={props.onCancel}>
      <View style={styles.backdrop}>
        <View style={[styles.dialog, { backgroundColor: surface }]}>
          <Text role="heading" style={[styles.title, { color }]}>
            {props.title}
          </Text>
          <View style={[styles.spinners, leftToRightStyle]}>
            <NumberSpinner
              label="Hour"
              text={hourText}
              valueCount={24}
              color={color}
              onChangeText={setHourText}
            />
            <Text style={[styles.title, { color }]}>:</Text>
            <NumberSpinner
              label="Minute"
              text={minuteText}
              valueCount={60}
              color={color}
              onChangeText={setMinuteText}
            />
          </View>
          <View style={styles.buttons}>
            {renderButton(props.cancelLabel, props.onCancel)}
            {renderButton(props.confirmLabel, confirmTime)}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.6)',
  },
  dialog: { width: 288, borderRadius: 28, padding: 24, paddingBottom: 12 },
  title: { fontSize: 20, fontWeight: '500' },
  spinners: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    marginVertical: 16,
  },
  value: { width: 64, paddingVertical: 14, fontSize: 18, textAlign: 'center' },
  adjacentValue: { opacity: 0.5 },
  currentValue: {
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: '#8a8a8a',
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  buttonLabel: { padding: 15, fontSize: 14, fontWeight: '600' },
});
