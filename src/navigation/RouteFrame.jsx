import { useMemo } from 'react';

import { ErrorBoundary } from '../components/screen/ErrorBoundary';
import { ScreenFrameContext } from '../components/screen/ScreenFrameContext';
import { StackHeader } from './headers';

/** Wraps one route: tells its `Screen` which header to show, and contains its rendering errors. */
export function RouteFrame({ Header, hasTabBar = false, options, navigation, children }) {
  const { title } = options;
  const frame = useMemo(() => ({ Header, title, hasTabBar }), [Header, title, hasTabBar]);

  function leaveRoute() {
    if (navigation.canGoBack()) {
      navigation.goBack();
    }
  }

  return (
    <ScreenFrameContext value={frame}>
      <ErrorBoundary onReset={leaveRoute}>{children}</ErrorBoundary>
    </ScreenFrameContext>
  );
}

export function renderStackFrame(props) {
  // A link to another record reuses the open route. The key drops the previous record's state.
  return <RouteFrame key={props.route.path} Header={StackHeader} {...props} />;
}
