import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { phoneForm } from '../../../domain/actions/inputs';
import { formatNational, parsePhone } from '../../../domain/phone';
import { requestCode } from '../../services/signIn';
import { useRuntime } from '../useRuntime';
import { useTask } from '../useTask';
import { usePendingCode } from './useCodeStep';

export const usePhoneEntry = (carriedOver?: string) => {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const pending = usePendingCode();
  const known = carriedOver ?? pending?.phone;
  const form = useForm({
    resolver: zodResolver(phoneForm),
    defaultValues: { phone: known ? formatNational(known) : '' },
  });
  const typed = parsePhone(form.watch('phone')).e164;
  const [tried, setTried] = useState<string>();
  const forTyped = pending?.phone === typed ? pending : null;

  const send = useTask(async ({ phone }: { phone: string }) => {
    // It would hide the answer, and the next screen only avoids a keyboard that it saw open.
    Keyboard.dismiss();
    setTried(phone);
    if (!forTyped || runtime.now() >= forTyped.resendAt) {
      await requestCode(runtime, phone);
    }
    navigation.navigate('CodeEntry');
  });

  return {
    control: form.control,
    phone: typed,
    submit: () => form.handleSubmit(send.run)(),
    busy: send.busy,
    // A refusal is about one number, and goes when another is typed.
    failure: typed === tried ? send.failure : null,
    hasLiveCode: runtime.now() < (forTyped?.expiresAt ?? 0),
  };
};
