import { createNoticeStore } from '../../src/store/noticeStore';

test('a replaced notice does not return', () => {
  const notices = createNoticeStore();
  notices.getState().showError('first');
  notices.getState().showInfo('second');
  notices.getState().dismissNotice();
  expect(notices.getState().notice).toBeNull();
});

test('a replaced notice with an action returns', () => {
  const notices = createNoticeStore();
  notices.getState().showError('first', { label: 'Retry', onPress: jest.fn() });
  notices.getState().showInfo('second');
  notices.getState().dismissNotice();
  expect(notices.getState().notice?.message).toBe('first');
});
