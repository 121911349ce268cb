import { useState } from 'react';

type BookingStep = 'lot' | 'time' | 'review';

interface BookingSteps {
  step: BookingStep;
  hasPreviousStep: boolean;
  /** Returns to the step when it is in the history, and otherwise adds it. */
  openStep(step: BookingStep): void;
  openPreviousStep(): void;
}

export function useBookingSteps(initialStep: BookingStep): BookingSteps {
  // The time step can clear the window, so going back from it must never reach the review.
  const [history, setHistory] = useState<BookingStep[]>(
    initialStep === 'review' ? ['time', 'review'] : [initialStep]
  );
  return {
    step: history.at(-1) ?? initialStep,
    hasPreviousStep: history.length > 1,
    openStep: (step) =>
      setHistory(
        history.includes(step)
          ? history.slice(0, history.indexOf(step) + 1)
          : [...history, step]
      ),
    openPreviousStep: () => setHistory(history.slice(0, -1)),
  };
}
