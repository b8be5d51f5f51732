import { SHARED_GROUP_PATH } from '@/components/library/ShareSheet';
import { GroupEditScreen } from './GroupEditScreen';
import { MyRouteEditScreen } from './MyRouteEditScreen';
import { MySpotEditScreen } from './MySpotEditScreen';
import { PlanRouteScreen } from './PlanRouteScreen';
import { SharedGroupScreen } from './SharedGroupScreen';

/** Another record opens over the one being edited, instead of taking its screen and its unsaved edits. */
const getId = ({ params }: { params?: object }): string => JSON.stringify(params ?? {});

export const libraryScreens = {
  MySpotEdit: {
    screen: MySpotEditScreen,
    getId,
    linking: { path: 'my-spot', parse: { lat: Number, lng: Number } },
  },
  GroupEdit: { screen: GroupEditScreen, getId, linking: 'group' },
  MyRouteEdit: { screen: MyRouteEditScreen, getId, linking: 'my-route' },
  PlanRoute: { screen: PlanRouteScreen, linking: 'plan-route' },
  SharedGroup: { screen: SharedGroupScreen, linking: SHARED_GROUP_PATH },
};
