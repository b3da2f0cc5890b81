import type { StepDirection } from '@core/schedule/steps';
import { Stepper } from '@ui/components';

interface NumberStepperProps {
  label: string;
  helper?: string;
  value: number;
  formatValue: (value: number) => string;
  /** Returns the adjacent value. Null disables the button of that direction. */
  stepValue: (value: number, direction: StepDirection) => number | null;
  onChange: (value: number) => void;
}

export function NumberStepper({
  value,
  formatValue,
  stepValue,
  onChange,
  ...props
}: NumberStepperProps) {
  const previousValue = stepValue(value, -1);
  const nextValue = stepValue(value, 1);
  return (
    <Stepper
      {...props}
      value={formatValue(value)}
      canDecrement={previousValue !== null}
      canIncrement={nextValue !== null}
      onDecrement={() => onChange(previousValue ?? value)}
      onIncrement={() => onChange(nextValue ?? value)}
    />
  );
}
