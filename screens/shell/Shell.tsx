import React, {useEffect, useState} from 'react';
import {hideSplash} from '../../device/splash';
import {openApp, useAppDispatch, useAppSelector} from '../../store';
import {Navigation} from './Navigation';
import {Toasts} from './Toasts';
import {useNotices} from './useNotices';

/** Opens the stored data behind the splash screen, then shows the screens. */
export function Shell() {
  const dispatch = useAppDispatch();
  const opened = useAppSelector(({app}) => app.ready);
  const [navigable, setNavigable] = useState(false);

  useNotices(navigable);
  useEffect(() => {
    dispatch(openApp());
  }, [dispatch]);

  return (
    opened && (
      <>
        <Navigation
          onReady={() => {
            setNavigable(true);
            hideSplash();
          }}
        />
        <Toasts />
      </>
    )
  );
}
