import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

export type BookingStep = 'lot' | 'time' | 'review';

interface BookingSteps {
  step: BookingStep;
  /** Returns to the step when it is in the history, and otherwise adds it. */
  openStep(step: BookingStep): void;
}

/** Going back returns to the previous step, and leaves the screen from initialStep. */
export function useBookingSteps(initialStep: BookingStep): BookingSteps {
  const navigation = useNavigation();
  const [history, setHistory] = useState([initialStep]);

  usePreventRemove(history.length > 1, ({ data: { action } }) =>
    action.type === 'GO_BACK' || action.type === 'POP'
      ? setHistory(history.slice(0, -1))
      : navigation.dispatch(action)
  );

  return {
    step: history.at(-1) ?? initialStep,
    openStep: (step) =>
      setHistory(
        history.includes(step)
          ? history.slice(0, history.indexOf(step) + 1)
          : [...history, step]
      ),
  };
}
