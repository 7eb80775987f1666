import { useSyncExternalStore, type ReactNode } from 'react';
import { Field } from '../../src/components/Field';
import { ListGroup } from '../../src/components/ListGroup';
import { ListRow } from '../../src/components/ListRow';
import type { Observable } from '../../src/lib/observable';
import type { PermissionStatus } from '../../src/services/permission';
import { useServices } from '../../src/services/ServicesContext';
import type { FakeServices } from '../fakeServices';
import type { FakePermissionState } from '../permission.fake';
import { ChoiceField } from './ChoiceField';

type ReadableState<State> = Pick<Observable<State>, 'get' | 'subscribe'>;

function useFakeState<State>(state: ReadableState<State>): State {
  return useSyncExternalStore(state.subscribe, state.get);
}

interface PermissionFieldProps {
  label: string;
  state: ReadableState<FakePermissionState> & {
    update: (changes: { permission: PermissionStatus }) => void;
  };
}

function PermissionField({ label, state }: PermissionFieldProps): ReactNode {
  const statuses: PermissionStatus[] = ['granted', 'requestable', 'blocked'];
  const actions = Object.fromEntries(
    statuses.map((permission) => [permission, () => state.update({ permission })]),
  );
  return (
    <ChoiceField label={label} selectedLabel={useFakeState(state).permission} actions={actions} />
  );
}

function FakeDeviceFields({
  connectivity,
  notifications,
  deviceCalendar,
  recorder,
  pickers,
}: FakeServices): ReactNode {
  const { isOnline } = useFakeState(connectivity.state);
  const { scheduled } = useFakeState(notifications.state);
  const { events } = useFakeState(deviceCalendar.state);
  return (
    <>
      <ChoiceField
        label="Connection"
        selectedLabel={isOnline ? 'online' : 'offline'}
        actions={{
          online: () => connectivity.state.update({ isOnline: true }),
          offline: () => connectivity.state.update({ isOnline: false }),
        }}
      />
      <PermissionField label="Notification permission" state={notifications.state} />
      <PermissionField label="Calendar permission" state={deviceCalendar.state} />
      <PermissionField label="Microphone permission" state={recorder.state} />
      <PermissionField label="Camera permission" state={pickers.state} />
      <Field label={`Scheduled reminders (${scheduled.length})`}>
        <ListGroup>
          {scheduled.map(({ id, itemId, title, fireAt }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={new Date(fireAt).toLocaleString()}
              onPress={() => notifications.tapReminder(itemId)}
            />
          ))}
        </ListGroup>
      </Field>
      <Field label={`Device calendar events (${events.length})`}>
        <ListGroup>
          {events.map(({ id, title, start }) => (
            <ListRow key={id} title={title} subtitle={new Date(start).toLocaleString()} />
          ))}
        </ListGroup>
      </Field>
    </>
  );
}

/** A phone uses its real connection and permissions, so this section is for the browser preview. */
export function DeviceSection(): ReactNode {
  const services = useServices();
  return 'system' in services && <FakeDeviceFields {...(services as FakeServices)} />;
}
