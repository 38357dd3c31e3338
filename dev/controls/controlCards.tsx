import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SwitchRow, Text } from '../../src/components/ui';
import { PERMISSION_NAMES, type PermissionName } from '../../src/types/permissions';
import type { Simulator } from '../simulator/Simulator';
import { rotatePhone } from '../stage';
import { Actions, Choice, ControlCard } from './controlParts';

interface CardProps {
  simulator: Simulator;
}

const PERMISSION_LABELS: Record<PermissionName, string> = {
  camera: 'Camera',
  microphone: 'Microphone',
  location: 'Location',
  backgroundLocation: 'Location always',
  notifications: 'Notifications',
  photos: 'Photos',
};

export function DrivingCard({ simulator }: CardProps): ReactElement {
  const { car, store } = simulator;
  const { driving, speedKmh, hasGpsSignal, isCarConnected } = useStore(store);
  return (
    <ControlCard title="Driving">
      <SwitchRow
        label="Car display connected"
        isOn={isCarConnected}
        onChange={(isOn) => store.setState({ isCarConnected: isOn })}
      />
      <Choice
        label="During a drive"
        options={[
          ['follow', 'Follow route'],
          ['wander', 'Wander off'],
          ['stop', 'Stand still'],
        ]}
        value={driving}
        onChange={(value) => store.setState({ driving: value })}
      />
      <Choice
        label="Speed in km/h"
        options={[30, 50, 90, 130].map((value) => [value, String(value)])}
        value={speedKmh}
        onChange={(value) => store.setState({ speedKmh: value })}
      />
      <SwitchRow
        label="GPS signal"
        isOn={hasGpsSignal}
        onChange={(isOn) => store.setState({ hasGpsSignal: isOn })}
      />
      <Actions
        actions={[
          ['Brake hard', () => car.brakeHard()],
          ['Impact', () => simulator.simulateImpact()],
          ['Skip 1 min', () => simulator.fastForward(60)],
          ['Finish clip now', () => simulator.finishClip()],
        ]}
      />
    </ControlCard>
  );
}

export function PhoneCard({ simulator }: CardProps): ReactElement {
  const { store } = simulator;
  const { device } = simulator.adapters;
  const { platform, isCameraTaken } = useStore(store);
  const { thermalState, isForeground, isCharging } = useStore(device);
  return (
    <ControlCard title="Phone">
      <Choice
        label="System"
        options={[
          ['android', 'Android'],
          ['ios', 'iPhone'],
        ]}
        value={platform}
        onChange={(value) => store.setState({ platform: value })}
      />
      <Choice
        label="Thermal state"
        options={[
          ['nominal', 'Nominal'],
          ['fair', 'Fair'],
          ['serious', 'Serious'],
          ['critical', 'Critical'],
        ]}
        value={thermalState}
        onChange={(value) => device.setState({ thermalState: value })}
      />
      <SwitchRow
        label="Another app has the camera"
        isOn={isCameraTaken}
        onChange={(isOn) => store.setState({ isCameraTaken: isOn })}
      />
      <Actions
        actions={[
          ['Rotate', rotatePhone],
          [
            isForeground ? 'Background' : 'Foreground',
            () => device.setState({ isForeground: !isForeground }),
          ],
          [
            isCharging ? 'Low battery' : 'Plug in',
            () =>
              device.setState({ isCharging: !isCharging, batteryLevel: isCharging ? 0.05 : 0.8 }),
          ],
          ['Restart app', () => simulator.restartApp()],
        ]}
      />
    </ControlCard>
  );
}

export function DataCard({ simulator }: CardProps): ReactElement {
  const { store, services } = simulator;
  const capacityGB = useStore(store, (state) => state.capacityGB);
  const isDriveActive = useStore(services.drive.store, (session) => session.isActive);
  return (
    <ControlCard title="Data">
      <Choice
        label="Free space without clips"
        options={[128, 12, 0.5].map((value) => [value, `${value} GB`])}
        value={capacityGB}
        onChange={(value) => store.setState({ capacityGB: value })}
      />
      <Text variant="detail">Between drives</Text>
      <Actions
        isDisabled={isDriveActive}
        actions={[
          ['Sample routes', () => simulator.loadSampleRoutes()],
          ['Sample trips', () => simulator.loadSampleTrips()],
          ['Fill storage', () => simulator.fillStorage({ isLocked: false })],
          ['Fill and lock', () => simulator.fillStorage({ isLocked: true, freeGB: 0.7 })],
          ['Reset phone', () => simulator.resetPhone()],
        ]}
      />
    </ControlCard>
  );
}

export function MapsCard({ simulator }: CardProps): ReactElement {
  const { store, manifest } = simulator;
  const { device } = simulator.adapters;
  const { providers, hasMapToken } = useStore(store);
  const isOnline = useStore(device, (state) => state.isOnline);
  return (
    <ControlCard title="Maps and network">
      <Choice
        label="Search and directions"
        options={[
          ['regions', 'Real'],
          ['fakes', 'Fake'],
          ['hang', 'Slow'],
          ['rateLimited', '429'],
          ['unreachable', 'Down'],
        ]}
        value={providers}
        onChange={(value) => store.setState({ providers: value })}
      />
      <SwitchRow
        label="Airplane mode"
        isOn={!isOnline}
        onChange={(isOn) => device.setState({ isOnline: !isOn })}
      />
      <SwitchRow
        label="Map token"
        isOn={hasMapToken}
        onChange={(isOn) => store.setState({ hasMapToken: isOn })}
      />
      <Actions
        actions={manifest.regions.map(({ name, start }) => [
          `Go to ${name}`,
          () => simulator.moveCar(start),
        ])}
      />
    </ControlCard>
  );
}

export function PermissionsCard({ simulator: { store } }: CardProps): ReactElement {
  const { permissions, promptAnswer } = useStore(store);
  return (
    <ControlCard title="Permissions">
      <Choice
        label="Answer to system prompts"
        options={[
          ['granted', 'Allow'],
          ['blocked', 'Deny'],
        ]}
        value={promptAnswer}
        onChange={(value) => store.setState({ promptAnswer: value })}
      />
      {PERMISSION_NAMES.map((name) => (
        <SwitchRow
          key={name}
          label={PERMISSION_LABELS[name]}
          isOn={permissions[name] === 'granted'}
          onChange={(isOn) =>
            store.setState({
              permissions: { ...permissions, [name]: isOn ? 'granted' : 'blocked' },
            })
          }
        />
      ))}
    </ControlCard>
  );
}

export function OutputCard({ simulator }: CardProps): ReactElement {
  const outputLog = useStore(simulator.store, (state) => state.outputLog);
  return (
    <ControlCard title="Speech and notifications">
      {outputLog.length === 0 && <Text color="textSubtle">Nothing yet</Text>}
      {outputLog.map((line, index) => (
        <Text key={index} color={index === 0 ? 'text' : 'textSubtle'}>
          {line}
        </Text>
      ))}
    </ControlCard>
  );
}
