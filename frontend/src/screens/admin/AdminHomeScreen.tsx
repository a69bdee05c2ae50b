import { useState } from 'react';

import { SignOutButton } from '../../components/account/SignOutButton';
import { OperatorList } from '../../components/admin/OperatorList';
import { ReportList } from '../../components/admin/ReportList';
import { RunningTripList } from '../../components/admin/RunningTripList';
import { ConnectionStrip } from '../../components/data/ConnectionStrip';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';

const sectionOptions = [
  { value: 'operators', label: 'Operators' },
  { value: 'reports', label: 'Reports' },
  { value: 'trips', label: 'Trips' },
] as const;
type Section = (typeof sectionOptions)[number]['value'];

export function AdminHomeScreen() {
  const [section, setSection] = useState<Section>('operators');
  return (
    <Screen
      title="Admin"
      trailing={<SignOutButton />}
      banner={<ConnectionStrip />}
      isScrollable={false}
    >
      <SegmentedControl
        label="Section"
        options={sectionOptions}
        value={section}
        onChange={setSection}
      />
      {section === 'operators' && <OperatorList />}
      {section === 'reports' && <ReportList />}
      {section === 'trips' && <RunningTripList />}
    </Screen>
  );
}
