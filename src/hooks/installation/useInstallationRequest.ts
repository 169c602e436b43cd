import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { installationForm } from '../../../domain/actions/inputs';
import { preferredDateRange, type Pin } from '../../../domain/installation';
import { formatNational, parsePhone } from '../../../domain/phone';
import { sendInstallationRequest } from '../../services/installationRequest';
import type { InstallationDraft } from '../../services/saved/formats';
import { installationChanged } from '../../store/installation';
import { useToday } from '../useToday';
import { useQuery } from '../useQuery';
import { useRuntime } from '../useRuntime';
import { useTask } from '../useTask';

const BLANK: InstallationDraft = {
  name: '',
  phone: '',
  address: '',
  lat: null,
  lng: null,
  packageId: '',
  preferredDate: '',
};

export const useInstallationRequest = (
  carriedOver: string | undefined,
  onSent: () => void,
) => {
  const runtime = useRuntime();
  const { store } = runtime;
  const { data: catalogue, ...source } = useQuery('getCatalogue', {});
  const dates = preferredDateRange(useToday());
  const draft = store.getState().installation.draft ?? BLANK;
  const form = useForm({
    resolver: zodResolver(installationForm),
    defaultValues: {
      ...draft,
      phone: carriedOver ? formatNational(carriedOver) : draft.phone,
      // The day in an old draft may have passed.
      preferredDate: draft.preferredDate < dates.min ? '' : draft.preferredDate,
    },
  });
  const values = { ...BLANK, ...form.watch() };

  const typed = JSON.stringify(values);
  useEffect(() => {
    if (typed !== JSON.stringify(store.getState().installation.draft)) {
      store.dispatch(
        installationChanged({ draft: JSON.parse(typed), requestId: nanoid() }),
      );
    }
  }, [store, typed]);

  const send = useTask(async (valid: InstallationDraft) => {
    await sendInstallationRequest(runtime, valid);
    onSent();
  });
  const { lat, lng } = values;
  const { errors, isSubmitted } = form.formState;

  return {
    control: form.control,
    values,
    errors,
    dates,
    source,
    packages: catalogue?.packages,
    phone: parsePhone(values.phone).e164,
    pin: lat !== null && lng !== null ? { lat, lng } : null,
    setPin: (pin: Pin | null) => {
      form.setValue('lat', pin?.lat ?? null);
      form.setValue('lng', pin?.lng ?? null);
    },
    choose: (field: 'packageId' | 'preferredDate', value: string) =>
      form.setValue(field, value, { shouldValidate: isSubmitted }),
    submit: () => form.handleSubmit(send.run)(),
    busy: send.busy,
    failure: send.failure,
  };
};
