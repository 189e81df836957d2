import { millisecondsInMinute } from 'date-fns/constants';
import type { Stores } from '../src/store/createStores';
import type {
  AlarmEvent,
  Interruption,
  IntruderPhoto,
  LoggedEvent,
} from '../src/store/schemas/events';
import type { OwnerContact } from '../src/store/schemas/ownerContact';
import type { ScheduleRule } from '../src/store/schemas/schedule';
import type { FakePhone } from './fakes/FakePhone';
import { drawBillPhoto, drawIntruderPhoto } from './fakes/sampleImages';

const FIRST_PHOTO_DELAY_MS = 2000;
const PHOTO_INTERVAL_MS = 12_000;

export const SAMPLE_CONTACT: OwnerContact = {
  name: 'Asha Rao',
  phone: '+919876543210',
  message: '',
};

/** None is active at the fake clock's default time, Monday noon. */
export const SAMPLE_RULES: ScheduleRule[] = [
  {
    id: 'weeknights',
    days: 0b0111110,
    start: '22:00',
    end: '06:00',
    chargingOnly: true,
    enabled: true,
  },
  {
    id: 'library',
    days: 0b0010100,
    start: '14:00',
    end: '17:30',
    chargingOnly: false,
    enabled: true,
  },
  {
    id: 'weekend',
    days: 0b1000001,
    start: '07:00',
    end: '08:30',
    chargingOnly: false,
    enabled: false,
  },
];

interface SampleTiming {
  ageMinutes: number;
  durationMs: number;
}

type SampleAlarm = SampleTiming &
  Pick<AlarmEvent, 'trigger' | 'outcome' | 'wrongPins'> & {
    photoCount: number;
  };

const SAMPLE_ALARMS: SampleAlarm[] = [
  {
    trigger: 'charger',
    outcome: 'PinStop',
    wrongPins: 2,
    photoCount: 3,
    ageMinutes: 47,
    durationMs: 83_000,
  },
  {
    trigger: 'motion',
    outcome: 'OwnerGrace',
    wrongPins: 0,
    photoCount: 0,
    ageMinutes: 312,
    durationMs: 3000,
  },
  {
    trigger: 'pocket',
    outcome: 'BiometricStop',
    wrongPins: 0,
    photoCount: 1,
    ageMinutes: 1085,
    durationMs: 14_000,
  },
  {
    trigger: 'screen',
    outcome: 'AutoStop',
    wrongPins: 1,
    photoCount: 2,
    ageMinutes: 4130,
    durationMs: 65_000,
  },
  {
    trigger: 'earphones',
    outcome: 'UnlockStop',
    wrongPins: 0,
    photoCount: 0,
    ageMinutes: 20_050,
    durationMs: 21_000,
  },
];

const SAMPLE_INTERRUPTIONS: (SampleTiming & Pick<Interruption, 'cause'>)[] = [
  { cause: 'phoneRestarted', ageMinutes: 538, durationMs: 240_000 },
  { cause: 'appStopped', ageMinutes: 4400, durationMs: 12_000 },
];

function getSampleStart(
  { clock }: FakePhone,
  ageMinutes: number,
): Pick<LoggedEvent, 'startedAt' | 'utcOffsetMs'> {
  const startedAt = clock.getWallTimeMs() - ageMinutes * millisecondsInMinute;
  return { startedAt, utcOffsetMs: clock.getUtcOffsetMs(startedAt) };
}

/** Returns the newest sample alarm with `changes`, and writes its photo files. */
export function createSampleAlarm(
  phone: FakePhone,
  changes: Partial<SampleAlarm & AlarmEvent> = {},
): AlarmEvent {
  const sample = { ...SAMPLE_ALARMS[0], ...changes };
  const { ageMinutes, photoCount, ...fields } = sample;
  const { id = `${sample.trigger}-event`, durationMs } = sample;
  const { startedAt, utcOffsetMs } = getSampleStart(phone, ageMinutes);
  const photos = Array.from(
    { length: photoCount },
    (_, index): IntruderPhoto => {
      const delayMs = FIRST_PHOTO_DELAY_MS + index * PHOTO_INTERVAL_MS;
      return {
        id: `${id}-photo-${index}`,
        eventId: id,
        takenAt: startedAt + delayMs,
        delayMs,
        reason: index === 0 ? 'Alarm' : 'WrongPin',
        filePath: phone.fileStorage.writeFile(
          `${id}-${index}.jpg`,
          drawIntruderPhoto(photoCount + index),
        ),
      };
    },
  );
  return {
    kind: 'alarm',
    id,
    startedAt,
    utcOffsetMs,
    endedAt: startedAt + durationMs,
    sirenDurationMs: sample.outcome === 'OwnerGrace' ? null : durationMs - 5000,
    photos,
    failedPhotoCount: 0,
    isSeen: true,
    ...fields,
  };
}

/** Returns the newest sample interruption with `changes`. */
export function createSampleInterruption(
  phone: FakePhone,
  changes: Partial<Interruption & Pick<SampleTiming, 'ageMinutes'>> = {},
): Interruption {
  const { ageMinutes, ...fields } = { ...SAMPLE_INTERRUPTIONS[0], ...changes };
  return {
    kind: 'interruption',
    id: `${fields.cause}-event`,
    alarmId: null,
    ...getSampleStart(phone, ageMinutes),
    ...fields,
  };
}

/** Five alarms and two interruptions. The newest is an unseen charger alarm with three photos. */
export function addSampleEvents(phone: FakePhone, stores: Stores): void {
  [
    ...SAMPLE_ALARMS.map((sample, index) =>
      createSampleAlarm(phone, { ...sample, isSeen: index > 0 }),
    ),
    ...SAMPLE_INTERRUPTIONS.map(sample =>
      createSampleInterruption(phone, sample),
    ),
  ]
    .sort((first, second) => first.startedAt - second.startedAt)
    .forEach(event => stores.events.saveEvent(event));
}

export function addSampleContact(_phone: FakePhone, stores: Stores): void {
  stores.ownerContact.saveChanges(SAMPLE_CONTACT);
}

export function addSampleTheftKit(phone: FakePhone, stores: Stores): void {
  stores.theftKit.saveChanges({
    imei1: '490154203237518',
    imei2: '356938035643809',
    billPhotoPath: phone.fileStorage.writeFile('bill.jpg', drawBillPhoto()),
  });
}
