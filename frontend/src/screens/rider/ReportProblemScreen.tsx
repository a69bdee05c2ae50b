import {
  commandSchemas,
  formatDateTime,
  formatRoute,
  getFieldErrors,
  isTripActive,
  limits,
  region,
  type ReportCategory,
  reportCategoryLabels,
  riderReportCategories,
  type Trip,
} from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { SendButton } from '../../components/data/SendButton';
import { StackScreen } from '../../components/data/StackScreen';
import { TripDocumentScreen } from '../../components/trips/TripDocumentScreen';
import { Banner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { FormTextField } from '../../components/ui/FormTextField';
import type { IconName } from '../../components/ui/Icon';
import { InfoRow } from '../../components/ui/InfoRow';
import { callPhone } from '../../components/ui/links';
import { RadioList } from '../../components/ui/RadioList';

import { useCommand } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useNewId } from '../../hooks/useNewId';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../store/toastStore';

const draftSchema = z.object({ category: z.string().nullable(), description: z.string() });

const iconByCategory: Record<(typeof riderReportCategories)[number], IconName> = {
  safety: 'shield-outline',
  wrongVehicle: 'car-outline',
  extraCharge: 'wallet-outline',
  absenceDispute: 'location-outline',
  other: 'chatbox-outline',
};

const listCategoryOptions = (trip: Trip) =>
  riderReportCategories
    .filter(
      (category) => category !== 'absenceDispute' || trip.cancellation?.rule === 'riderAbsent',
    )
    .map((value) => ({ value, label: reportCategoryLabels[value], icon: iconByCategory[value] }));

export function ReportProblemScreen({ route }: ScreenProps<'ReportProblem'>) {
  const { tripId, category = null } = route.params;
  return (
    <TripDocumentScreen tripId={tripId} title="Report a problem">
      {(trip) => <ReportForm trip={trip} initialCategory={category} />}
    </TripDocumentScreen>
  );
}

function ReportForm({
  trip,
  initialCategory,
}: {
  trip: Trip;
  initialCategory: ReportCategory | null;
}) {
  const navigation = useNavigation();
  const reportProblem = useCommand('reportProblem');
  const ids = { tripId: trip.id, reportId: useNewId() };
  const form = useDraftForm({
    draftKey: `report:${trip.id}`,
    draftSchema,
    initialValues: { category: initialCategory, description: '' },
    validate: (values) => getFieldErrors(commandSchemas.reportProblem, { ...values, ...ids }),
    onSubmit: async (values) => {
      const { isOk } = await reportProblem.run(
        commandSchemas.reportProblem.parse({ ...values, ...ids }),
      );
      if (isOk) {
        showToast({
          tone: 'success',
          title: 'Report sent',
          detail: 'We’ll answer on this trip’s page.',
        });
        if (navigation.isFocused()) navigation.goBack();
      }
      return isOk;
    },
  });

  return (
    <StackScreen
      title="Report a problem"
      background="surface"
      gap="lg"
      footer={
        <>
          <ErrorBanner message={reportProblem.errorMessage} />
          <SendButton
            label="Send report"
            isLoading={form.isSubmitting}
            onPress={form.handleSubmit}
          />
        </>
      }
    >
      <Card variant="inset">
        <InfoRow
          icon="car-outline"
          title={formatRoute(trip)}
          detail={formatDateTime(trip.pickupAt)}
        />
      </Card>
      {isTripActive(trip) && (
        <Banner
          tone="warning"
          title="In danger? Don’t wait for us"
          action={{
            label: `Call emergency ${region.emergencyNumber}`,
            onPress: () => void callPhone(region.emergencyNumber),
          }}
        />
      )}
      <RadioList<string>
        label="What went wrong?"
        options={listCategoryOptions(trip)}
        value={form.values.category}
        onChange={(category) => void form.setFieldValue('category', category)}
        error={form.touched.category ? form.errors.category : null}
      />
      <FormTextField
        form={form}
        name="description"
        label="What happened?"
        hint="Our team reads this with the trip’s timeline. The operator doesn’t see it."
        multiline
        characterLimit={limits.maxTextLength}
      />
    </StackScreen>
  );
}
