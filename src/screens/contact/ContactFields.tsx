import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Card } from '../../components/Card';
import { TextField } from '../../components/TextField';
import type {
  ContactDraft,
  ContactFormResult,
} from '../../validation/contactForm';
import { getLengthError, getPhoneError, getPhoneHint } from './fieldMessages';

export interface ContactFieldsHandle {
  /** Focuses `field`, which scrolls it into view, and shows its error. */
  revealError(field: keyof ContactDraft): void;
}

interface ContactFieldsProps {
  draft: ContactDraft;
  result: ContactFormResult;
  onChange(changes: Partial<ContactDraft>): void;
  ref: Ref<ContactFieldsHandle>;
}

export function ContactFields({
  draft,
  result,
  onChange,
  ref,
}: ContactFieldsProps): ReactElement {
  const { t } = useTranslation();
  // The phone error stays hidden until the field loses focus or the form is submitted.
  const [isTypingPhone, setIsTypingPhone] = useState(false);
  const inputRefs = {
    name: useRef<TextInput>(null),
    phone: useRef<TextInput>(null),
    message: useRef<TextInput>(null),
  };
  useImperativeHandle(ref, () => ({
    revealError(field) {
      setIsTypingPhone(false);
      inputRefs[field].current?.focus();
    },
  }));
  return (
    <Card>
      <TextField
        ref={inputRefs.name}
        label={t('contact.name')}
        value={draft.name}
        counter={result.name}
        error={getLengthError(result.name, t)}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={name => onChange({ name })}
        onSubmitEditing={() => inputRefs.phone.current?.focus()}
      />
      <TextField
        ref={inputRefs.phone}
        label={t('contact.phone')}
        value={draft.phone}
        hint={getPhoneHint(result.phone, t)}
        error={isTypingPhone ? undefined : getPhoneError(result.phone, t)}
        inputMode="tel"
        // Autofill would offer this phone's own number.
        autoComplete="off"
        isLeftToRight
        onChangeText={phone => {
          setIsTypingPhone(true);
          onChange({ phone });
        }}
        onBlur={() => setIsTypingPhone(false)}
      />
      <TextField
        ref={inputRefs.message}
        label={t('contact.message')}
        value={draft.message}
        placeholder={t('contact.messagePlaceholder')}
        hint={t('contact.messageHint')}
        counter={result.message}
        error={getLengthError(result.message, t)}
        multiline
        onChangeText={message => onChange({ message })}
      />
    </Card>
  );
}
