const reanimated = jest.requireActual('react-native-reanimated');

/**
 * Throws unless `callback` and every function that it captures is a worklet. On a phone, calling any other function
 * on the UI thread crashes the app. Jest and browsers have one thread, so the call would succeed there.
 */
function assertWorklet(callback, name) {
  if (!callback.__closure) throw new Error(`"${name}" is called on the UI thread, but is not a worklet.`);

  for (const [capturedName, value] of Object.entries(callback.__closure)) {
    const isReanimatedExport = value === reanimated[capturedName];
    if (typeof value === 'function' && !isReanimatedExport) assertWorklet(value, capturedName);
  }
}

function createStrictHook(hookName) {
  return (callback, ...otherArguments) => {
    assertWorklet(callback, `${hookName} callback`);
    return reanimated[hookName](callback, ...otherArguments);
  };
}

module.exports = {
  __esModule: true,
  ...reanimated,
  useAnimatedStyle: createStrictHook('useAnimatedStyle'),
  useDerivedValue: createStrictHook('useDerivedValue'),
  useFrameCallback: createStrictHook('useFrameCallback'),
};
