import { DATA_CREDIT } from '@thataway/contract';
import { View } from 'react-native';

import { MODE_OPTIONS } from '@/components/draw/options';
import { TryTapButton } from '@/components/trip/TryTapButton';
import { Choice, type Option } from '@/components/ui/Choice';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Heading } from '@/components/ui/Heading';
import { Label } from '@/components/ui/Label';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stacks';
import { Toggle } from '@/components/ui/Toggle';
import { eraseAll } from '@/lib/erase/eraseAll';
import { changeSettings, type Units, useSettings } from '@/lib/settings/settings';

import { AlertsToggle } from './AlertsToggle';

const UNIT_OPTIONS: Option<Units>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

const WHAT_LEAVES = [
  'Your position, heading, routes, journal and photos never do.',
  'A draw sends a rough area, about 500 m across, with nothing that identifies you.',
  'Invites, notes and alerts send which place they are about. A note also carries a random tag that nobody is shown.',
  'Where a route map shows streets, they come from Mapbox, which sees the area shown.',
];

export function SettingsScreen() {
  const settings = useSettings();
  return (
    <Screen inTabs>
      <Heading kicker="No account needed" title="Settings" />
      <Column gap="sm">
        <Label variant="strong">Default mode</Label>
        <Choice
          label="Default mode"
          options={MODE_OPTIONS}
          value={settings.defaultMode}
          onChange={(defaultMode) => changeSettings({ defaultMode })}
        />
      </Column>
      <Column gap="sm">
        <Label variant="strong">Units</Label>
        <Choice
          label="Units"
          options={UNIT_OPTIONS}
          value={settings.units}
          onChange={(units) => changeSettings({ units })}
        />
      </Column>
      <View>
        <Toggle
          label="Haptics"
          meta="One tap when you’re close, another as you arrive."
          value={settings.haptics}
          onChange={(haptics) => changeSettings({ haptics })}
        />
        <AlertsToggle />
        <TryTapButton />
      </View>
      <Column gap="sm">
        <Label variant="kicker" role="heading">
          What leaves this phone
        </Label>
        {WHAT_LEAVES.map((line) => (
          <Label key={line} variant="detail">
            {line}
          </Label>
        ))}
      </Column>
      <ConfirmButton
        label="Erase all data"
        icon="trash-outline"
        look="danger"
        question="Erase everything?"
        consequence="Your journal, photos, routes, collection and capsules are deleted for good, and any trip stops. Notes you posted remain, with nothing to tie them to you."
        onPress={eraseAll}
      />
      <Label variant="caption" centered>{`Places ${DATA_CREDIT}`}</Label>
    </Screen>
  );
}
