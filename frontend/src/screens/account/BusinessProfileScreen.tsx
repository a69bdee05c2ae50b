import { getFieldErrors, needsNewApproval, operatorDetailsSchema } from '@farelane/domain';
import { useState } from 'react';

import { businessValuesSchema, toBusinessValues } from '../../components/account/businessValues';
import { CompanyFields } from '../../components/account/CompanyFields';
import { RefundPolicyField } from '../../components/account/RefundPolicyField';
import { ServiceAreaFields } from '../../components/account/ServiceAreaFields';
import { SendButton } from '../../components/data/SendButton';
import { SendSheet } from '../../components/data/SendSheet';
import { StackScreen } from '../../components/data/StackScreen';
import { FieldMessage } from '../../components/ui/FieldMessage';
import { FormError } from '../../components/ui/FormError';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Stack } from '../../components/ui/Stack';
import { useCommand } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useOperatorProfile } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../store/toastStore';

export function BusinessProfileScreen({ navigation }: ScreenProps<'BusinessProfile'>) {
  const profile = useOperatorProfile();
  const update = useCommand('updateOperatorProfile');
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const form = useDraftForm({
    draftKey: 'businessProfile',
    draftSchema: businessValuesSchema,
    initialValues: toBusinessValues(profile),
    validate: (values) => getFieldErrors(operatorDetailsSchema, values),
    onSubmit: async (values, { setErrors }) => {
      const result = await update.run(operatorDetailsSchema.parse(values));
      setIsWarningVisible(false);
      if (!result.isOk) {
        setErrors(result.failure.fieldErrors ?? {});
        return false;
      }
      showToast({ title: 'Your business profile is saved', tone: 'success' });
      if (navigation.isFocused()) navigation.goBack();
      return true;
    },
  });

  function saveOrWarn(): void {
    const details = operatorDetailsSchema.safeParse(form.values).data;
    if (details && needsNewApproval(profile, details)) setIsWarningVisible(true);
    else void form.submitForm();
  }

  return (
    <StackScreen
      title="Business profile"
      background="surface"
      gap="xxl"
      footer={
        <>
          <FormError form={form} message={update.errorMessage} />
          <SendButton label="Save" isLoading={update.isPending} onPress={saveOrWarn} />
        </>
      }
    >
      <Stack>
        <SectionHeader title="Company" />
        <CompanyFields form={form} />
        {profile.status === 'approved' && (
          <FieldMessage hint="A new name or licence number needs approval again." />
        )}
      </Stack>
      <Stack>
        <ServiceAreaFields form={form} />
      </Stack>
      <Stack>
        <RefundPolicyField
          percent={form.values.lateRefundPercent}
          onChange={(percent) => void form.setFieldValue('lateRefundPercent', percent)}
        />
      </Stack>
      <SendSheet
        isVisible={isWarningVisible}
        title="This needs approval again"
        message="We check every new company name or licence number. Your open quotes will be withdrawn, and you can’t send new ones until we approve the change."
        confirmLabel="Save and wait for approval"
        cancelLabel="Keep editing"
        isLoading={update.isPending}
        onConfirm={form.submitForm}
        onClose={() => setIsWarningVisible(false)}
      />
    </StackScreen>
  );
}
