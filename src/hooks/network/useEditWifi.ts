import { zodResolver } from '@hookform/resolvers/zod';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { wifiForm } from '../../../domain/actions/inputs';
import { useRouter } from './useRouter';
import { useRouterJob, useStartRouterJob } from './useRouterJob';

/** The password lives in this form's memory and nowhere else. */
export const useEditWifi = () => {
  const navigation = useNavigation();
  const { router } = useRouter();
  const form = useForm({
    resolver: zodResolver(wifiForm),
    defaultValues: { ssid: router?.ssid ?? '', password: '' },
  });
  const values = form.watch();
  const [step, setStep] = useState<'editing' | 'confirming' | 'sent'>(
    'editing',
  );
  const start = useStartRouterJob();
  const { job, dismiss } = useRouterJob();
  const sentJob = step === 'sent' ? job : null;

  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(form.formState.isDirty && !sentJob, ({ data }) =>
    setLeaving(data.action),
  );

  return {
    control: form.control,
    values,
    job: sentJob,
    failure: start.failure,
    confirming: step === 'confirming',
    review: () => form.handleSubmit(() => setStep('confirming'))(),
    cancel: () => setStep('editing'),
    send: () => {
      setStep('sent');
      start.run(values);
    },
    dismissJob: dismiss,
    leaving: leaving !== null,
    stay: () => setLeaving(null),
    leave: () => leaving && navigation.dispatch(leaving),
  };
};
