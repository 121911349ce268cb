import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Blocks the back button and the back gesture while isBlocked. The app's own navigation still passes. */
export function useBackGuard(
  isBlocked: boolean,
  onBlocked?: (action: NavigationAction) => void
): void {
  const navigation = useNavigation();
  usePreventRemove(isBlocked, ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type)
      ? onBlocked?.(action)
      : navigation.dispatch(action)
  );
}
