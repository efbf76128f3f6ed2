import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import type {LayoutChangeEvent, ScrollView} from 'react-native';
import type {DrawerRoutes} from '../shell/routes';

/** Scrolls to the backup's section when the reminder has led here. */
export function useScrollToBackup() {
  const navigation = useNavigation<NavigationProp<DrawerRoutes, 'Settings'>>();
  const isAsked = useRoute<RouteProp<DrawerRoutes, 'Settings'>>().params?.showsBackup;
  const scroller = useRef<ScrollView>(null);
  const [topDp, setTopDp] = useState(0);
  useEffect(() => {
    // A screen that is not laid out, or is hidden in a browser, measures zero.
    if (isAsked && topDp > 0) {
      scroller.current?.scrollTo({y: topDp, animated: false});
      navigation.setParams({showsBackup: false});
    }
  }, [isAsked, topDp, navigation]);
  const onBackupLayout = ({nativeEvent}: LayoutChangeEvent) => setTopDp(nativeEvent.layout.y);
  return {scroller, onBackupLayout};
}
