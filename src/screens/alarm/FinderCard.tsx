import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { formatPhoneNumber } from '../../contact/finderContact';
import type { OwnerContact } from '../../store/schemas/ownerContact';
import { spacing } from '../../theme/metrics';
import { useWindowClass } from '../../theme/useWindowClass';

/** In a short window, a longer name moves below the button to keep the number in view. */
const MAX_LEADING_NAME_LENGTH = 20;

export interface FinderCardProps extends OwnerContact {
  /** `compact` is for a phone that is only armed and has no call button; `flat` has no outline. */
  variant?: 'outlined' | 'compact' | 'flat';
  /** Replaces the first line, so that the number and the button stay in view. */
  error?: string;
  /** Without it the button is inert, as in a preview. */
  onCallPress?(): void;
}

/** Shows the owner's name, number and message to a finder. */
export function FinderCard({
  name,
  phone,
  message,
  variant = 'outlined',
  error,
  onCallPress,
}: FinderCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { isShort, isNarrow } = useWindowClass();
  const isCompact = variant === 'compact';
  const hasSmallText = isShort || isCompact;
  const textVariant = hasSmallText ? 'caption' : 'body';
  const hasPhone = phone !== '';
  const isNameLeading =
    hasPhone &&
    name !== '' &&
    (!isShort || name.length <= MAX_LEADING_NAME_LENGTH);
  const request = isNameLeading
    ? t('finder.pleaseCallName', { name })
    : t('finder.pleaseCall');

  const isEmpty = !hasPhone && name === '' && message === '';

  if (isEmpty && isCompact) {
    return null;
  }
  return (
    <Card
      style={[
        isShort && !isCompact ? styles.shortCard : styles.card,
        variant === 'flat' && styles.flat,
      ]}
    >
      {isEmpty && <AppText isCentered>{t('finder.noContact')}</AppText>}
      {hasPhone && (
        <View accessible>
          <AppText
            role={error ? 'alert' : undefined}
            variant={textVariant}
            color={error ? 'warningText' : 'textSecondary'}
            isCentered
          >
            {error ?? request}
          </AppText>
          <AppText
            variant={hasSmallText || isNarrow ? 'title' : 'headline'}
            fontLanguage="en"
            isLeftToRight
            isCentered
          >
            {formatPhoneNumber(phone)}
          </AppText>
        </View>
      )}
      {hasPhone && !isCompact && (
        <View aria-hidden={!onCallPress} style={!onCallPress && styles.inert}>
          <Button
            isCompact={isShort}
            icon="phone"
            label={t('alarm.callOwner')}
            onPress={() => onCallPress?.()}
          />
        </View>
      )}
      {name !== '' && !isNameLeading && (
        <AppText variant={textVariant} color="textSecondary" isCentered>
          {t('finder.belongsTo', { name })}
        </AppText>
      )}
      {/* Last, so that a long message never pushes the button out of view. */}
      {message !== '' && (
        <AppText variant={textVariant} isCentered>
          {message}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  shortCard: { gap: spacing.xs },
  flat: { borderWidth: 0, padding: 0 },
  inert: { pointerEvents: 'none' },
});
