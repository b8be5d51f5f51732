import { NoticeDetailScreen } from './NoticeDetailScreen';

export const noticesScreens = {
  NoticeDetail: { screen: NoticeDetailScreen, linking: 'notices/:id' },
};
