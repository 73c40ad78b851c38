import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { SectionHeading } from '../../src/components/ui/SectionHeading';
import { SegmentedControl } from '../../src/components/ui/SegmentedControl';
import type { FakeSettingsStore } from '../fakes/createFakeSettingsStore';
import { FAKE_OPTIONS, type FakeOptionName } from '../fakes/FakeSettings';
import { createScenario, SCENARIOS } from '../homes/scenarios';

export const INITIAL_SCENARIO_NAME = 'demo';

interface OptionPickerProps {
  name: string;
  values: readonly string[];
  value: string;
  onChange: (value: string) => void;
}

function OptionPicker({ name, values, value, onChange }: OptionPickerProps): ReactElement {
  const options = values.map((option) => ({ value: option, label: option }));
  return (
    <View>
      <SectionHeading title={name} />
      <SegmentedControl label={name} options={options} value={value} onChange={onChange} />
    </View>
  );
}

export function ScenarioPanel({ settings }: { settings: FakeSettingsStore }): ReactElement {
  const values = useStore(settings);
  const [scenarioName, setScenarioName] = useState(INITIAL_SCENARIO_NAME);
  return (
    <View>
      <OptionPicker
        name="scenario (applies to the next scan)"
        values={Object.keys(SCENARIOS)}
        value={scenarioName}
        onChange={(name) => {
          setScenarioName(name);
          settings.setState({ capture: createScenario(name) });
        }}
      />
      {(Object.keys(FAKE_OPTIONS) as FakeOptionName[]).map((name) => (
        <OptionPicker
          key={name}
          name={name}
          values={FAKE_OPTIONS[name]}
          value={values[name]}
          onChange={(value) => settings.setState({ [name]: value })}
        />
      ))}
    </View>
  );
}
