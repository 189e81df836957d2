import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import { PhoneIllustration } from '../../components/PhoneIllustration';
import { PinDots } from '../../components/PinDots';
import { PinKeypad } from '../../components/PinKeypad';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useDeviceState } from '../../hooks/useDeviceState';
import { PIN_LENGTH_RANGE } from '../../store/schemas/pin';
import { spacing } from '../../theme/metrics';
import { useWindowClass } from '../../theme/useWindowClass';
import { usePinEntry } from './usePinEntry';

interface PinCreationProps {
  header: ReactNode;
  /** Called once the same PIN has been entered twice. */
  onCreate(pin: string): void;
}

/** A whole screen that asks for a new PIN and then for its confirmation. */
export function PinCreation({
  header,
  onCreate,
}: PinCreationProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  const { isDeviceSecure } = useDeviceState();
  const [newPin, setNewPin] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmation = usePinEntry(newPin.length, pin => {
    if (pin === newPin) {
      onCreate(pin);
    }
    return pin === newPin;
  });

  const title = t(isConfirming ? 'pin.confirmTitle' : 'pin.createTitle');
  const creationHint = t(
    isDeviceSecure ? 'pin.createHint' : 'pin.createHintWithoutLock',
  );
  const hint = isConfirming ? t('pin.confirmHint') : creationHint;
  const error =
    confirmation.rejectionCount > 0 && confirmation.digitCount === 0
      ? t('pin.mismatch')
      : undefined;
  useAnnouncement(title);
  useAnnouncement(error);

  function appendDigit(digit: string): void {
    setNewPin((newPin + digit).slice(0, PIN_LENGTH_RANGE.maximum));
  }

  function deleteDigit(): void {
    setNewPin(newPin.slice(0, -1));
  }

  function restartCreation(): void {
    setNewPin('');
    setIsConfirming(false);
    confirmation.resetEntry();
  }

  const footer = (
    <View style={{ gap: isShort ? spacing.sm : spacing.lg }}>
      <PinDots
        dotCount={Math.max(newPin.length, PIN_LENGTH_RANGE.minimum)}
        filledCount={isConfirming ? confirmation.digitCount : newPin.length}
        rejectionCount={confirmation.rejectionCount}
      />
      <PinKeypad
        onDigitPress={isConfirming ? confirmation.appendDigit : appendDigit}
        onDeletePress={isConfirming ? confirmation.deleteDigit : deleteDigit}
      />
      {isConfirming ? (
        <Button
          variant="secondary"
          isCompact={isShort}
          label={t('pin.startOver')}
          onPress={restartCreation}
        />
      ) : (
        <Button
          isCompact={isShort}
          label={t('common.continue')}
          isDisabled={newPin.length < PIN_LENGTH_RANGE.minimum}
          onPress={() => setIsConfirming(true)}
        />
      )}
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <Hero>
        <PhoneIllustration icon="key" minHeight={0} />
        <Headline
          title={title}
          subtitle={error ?? hint}
          subtitleColor={error ? 'dangerText' : 'textSecondary'}
        />
      </Hero>
    </Screen>
  );
}
