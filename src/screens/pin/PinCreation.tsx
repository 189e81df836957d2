import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { Hero } from '../../components/Hero';
import { IconBadge } from '../../components/IconBadge';
import { PinDots } from '../../components/PinDots';
import { PinKeypad } from '../../components/PinKeypad';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { PIN_LENGTH_RANGE } from '../../store/schemas/pin';
import { spacing } from '../../theme/metrics';
import { useWindowClass } from '../../theme/useWindowClass';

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
  const [digits, setDigits] = useState('');
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [mismatchCount, setMismatchCount] = useState(0);

  const isConfirming = firstEntry !== null;
  const title = t(isConfirming ? 'pin.confirmTitle' : 'pin.createTitle');
  const hint = t(isConfirming ? 'pin.confirmHint' : 'pin.createHint');
  const error =
    mismatchCount > 0 && digits === '' ? t('pin.mismatch') : undefined;
  useAnnouncement(title);
  useAnnouncement(error);

  function appendDigit(digit: string): void {
    const pin = (digits + digit).slice(0, PIN_LENGTH_RANGE.maximum);
    if (pin.length !== firstEntry?.length) {
      setDigits(pin);
      return;
    }
    setDigits('');
    if (pin === firstEntry) {
      onCreate(pin);
    } else {
      setMismatchCount(mismatchCount + 1);
    }
  }

  function startEntry(pinToConfirm: string | null): void {
    setFirstEntry(pinToConfirm);
    setDigits('');
    setMismatchCount(0);
  }

  const footer = (
    <View style={{ gap: isShort ? spacing.md : spacing.xl }}>
      <PinDots
        dotCount={
          firstEntry?.length ??
          Math.max(digits.length, PIN_LENGTH_RANGE.minimum)
        }
        filledCount={digits.length}
        rejectionCount={mismatchCount}
      />
      <PinKeypad
        onDigitPress={appendDigit}
        onDeletePress={() => setDigits(digits.slice(0, -1))}
      />
      {isConfirming ? (
        <Button
          variant="secondary"
          isCompact={isShort}
          label={t('pin.startOver')}
          onPress={() => startEntry(null)}
        />
      ) : (
        <Button
          isCompact={isShort}
          label={t('common.continue')}
          isDisabled={digits.length < PIN_LENGTH_RANGE.minimum}
          onPress={() => startEntry(digits)}
        />
      )}
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <Hero>
        {!isShort && <IconBadge icon="key" size={72} />}
        <Headline
          title={title}
          subtitle={error ?? hint}
          subtitleColor={error ? 'dangerText' : 'textSecondary'}
        />
      </Hero>
    </Screen>
  );
}
