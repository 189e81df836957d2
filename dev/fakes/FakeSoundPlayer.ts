import type {
  Playback,
  PlaybackOptions,
  SoundPlayer,
  SoundSource,
} from '../../src/platform/audio';
import type { Clock } from '../../src/platform/time';
import type { FakeDeviceMonitor } from './FakeDeviceMonitor';
import type { FakeFileStorage } from './FakeFileStorage';
import type { CallBehavior } from './promises';

/** A file with any other content is corrupt. */
export const PLAYABLE_SOUND_CONTENT = 'playable audio';
/** After this time the Android adapter reports a hung load as an error. */
const SOUND_LOAD_TIMEOUT_MS = 3000;

interface AudibleSound {
  source: SoundSource;
  volume: number;
  /** Assumes that Android honors the requested route, which only a phone can show. */
  route: 'speaker' | 'earpiece' | 'earphones';
}

interface Player extends PlaybackOptions {
  source: SoundSource;
  isLoaded: boolean;
  isPaused: boolean;
}

export class FakeSoundPlayer implements SoundPlayer {
  /** How loading ends, by kind of source. */
  behaviors: Record<SoundSource['kind'], CallBehavior> = {
    bundled: 'succeed',
    custom: 'succeed',
  };
  /** Every source passed to `playLoop`. */
  readonly requestedSources: SoundSource[] = [];
  /** The playbacks that have not ended, including paused and loading ones. */
  readonly players = new Set<Player>();

  constructor(
    private readonly clock: Clock,
    private readonly fileStorage: FakeFileStorage,
    private readonly deviceMonitor: FakeDeviceMonitor,
  ) {}

  /** Null while nothing plays, or Do Not Disturb mutes the alarm stream. */
  get audibleSound(): AudibleSound | null {
    const player = Array.from(this.players).find(
      ({ isLoaded, isPaused }) => isLoaded && !isPaused,
    );
    return player && !this.deviceMonitor.state.isAlarmMuted
      ? {
          source: player.source,
          volume: player.volume,
          route: this.resolveRoute(player),
        }
      : null;
  }

  playLoop(source: SoundSource, options: PlaybackOptions): Playback {
    const isLoaded = this.getLoadBehavior(source) === 'succeed';
    const player = { ...options, source, isLoaded, isPaused: false };
    this.requestedSources.push(source);
    this.players.add(player);
    if (!isLoaded) {
      this.canPlay(source).then(() => this.failPlayer(player));
    }
    return {
      pause: () => {
        player.isPaused = true;
      },
      resume: () => {
        player.isPaused = false;
      },
      stop: () => {
        this.players.delete(player);
      },
    };
  }

  async canPlay(source: SoundSource): Promise<boolean> {
    const behavior = this.getLoadBehavior(source);
    if (behavior === 'hang') {
      await new Promise<void>(resolve => {
        this.clock.startTimer(SOUND_LOAD_TIMEOUT_MS, resolve);
      });
    }
    return behavior === 'succeed';
  }

  /** Ends every current playback with an error, as a media server crash does. */
  failPlayback(): void {
    Array.from(this.players).forEach(player => this.failPlayer(player));
  }

  releaseProcessResources(): void {
    this.players.clear();
  }

  private resolveRoute({ route }: Player): AudibleSound['route'] {
    const { earphones, callState } = this.deviceMonitor.state;
    if (route === 'speaker') {
      return 'speaker';
    }
    if (earphones.length > 0) {
      return 'earphones';
    }
    return callState === 'active' || callState === 'communication'
      ? 'earpiece'
      : 'speaker';
  }

  private getLoadBehavior(source: SoundSource): CallBehavior {
    const isReadable =
      source.kind === 'bundled' ||
      source.uri.startsWith('content://') ||
      this.fileStorage.files[source.uri] === PLAYABLE_SOUND_CONTENT;
    return isReadable ? this.behaviors[source.kind] : 'fail';
  }

  private failPlayer(player: Player): void {
    if (this.players.delete(player)) {
      player.onError(
        new Error(`Cannot play source ${JSON.stringify(player.source)}`),
      );
    }
  }
}
