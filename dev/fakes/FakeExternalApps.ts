import type {
  ExternalApps,
  SharedContent,
} from '../../src/platform/externalApps';
import type { FakeAppVisibility } from './FakeAppVisibility';
import type { FakeFileStorage } from './FakeFileStorage';
import { applyBehavior, type CallBehavior } from './promises';

export class FakeExternalApps implements ExternalApps {
  behavior: CallBehavior = 'succeed';
  dismissesShareSheet = false;
  readonly sharedContents: SharedContent[] = [];
  readonly openedUrls: string[] = [];

  constructor(
    private readonly fileStorage: FakeFileStorage,
    private readonly appVisibility: FakeAppVisibility,
  ) {}

  async shareContent(content: SharedContent): Promise<boolean> {
    await applyBehavior(this.behavior, 'shareContent');
    this.fileStorage.createShareCopies(content.imagePaths);
    await this.appVisibility.showSystemActivity();
    if (!this.dismissesShareSheet) {
      this.sharedContents.push(content);
    }
    return !this.dismissesShareSheet;
  }

  async openUrl(url: string): Promise<void> {
    await applyBehavior(this.behavior, 'openUrl');
    this.openedUrls.push(url);
  }
}
