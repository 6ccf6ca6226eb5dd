import { SHARE_MESSAGES } from '../constants/strings/messages';
import type { StandaloneServices } from '../services/Services';
import { describeError } from '../utils/describeError';
import type { NoticeStore } from './noticeStore';

/** Opens the share sheet for `uri`, and reports a failure as a notice. */
export async function shareFile(
  services: StandaloneServices,
  notices: NoticeStore,
  uri: string,
): Promise<void> {
  try {
    await services.shareFile(uri);
  } catch (error) {
    notices.getState().showError(SHARE_MESSAGES.failed(describeError(error)));
  }
}
