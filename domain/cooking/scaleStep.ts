import {
  measureSpoonedVolume,
  measureVolume,
  measureWeight,
  ML_PER_UNIT,
  roundToStep,
  type Amount,
} from './amounts';
import type { Units } from '../progress/measures';

interface StepOptions {
  /** The servings to cook, divided by the recipe's. */
  factor: number;
  units: Units;
  formatAmount: (amount: Amount) => string;
}

const AMOUNT_PATTERN = /(\d+(?:\.\d+)?) (g|ml|litres?|tsp|tbsp)\b/g;
const TEMPERATURE_PATTERN = /(\d+)°C(?: \((\d+)°C fan\))?/g;
const TIN_WIDTH_PATTERN = /\d+(?= cm (?:square|round|ovenproof)\b)/g;
const LENGTH_PATTERN = /(\d+(?:\.\d+)?) (cm|mm)\b/g;

const MM_PER_INCH = 25.4;
const MIN_TIN_WIDTH_CM = 10;
const MIN_OVEN_CELSIUS = 110;
const OVEN_DIAL_STEP_FAHRENHEIT = 25;

function measureStepAmount(quantity: number, unit: string, units: Units): Amount {
  if (unit === 'g') return measureWeight(quantity, units);
  if (unit === 'tsp' || unit === 'tbsp') return measureSpoonedVolume(quantity * ML_PER_UNIT[unit], units);
  return measureVolume(unit === 'ml' ? quantity : quantity * ML_PER_UNIT.l, units);
}

/** Scales the area by `factor`, which keeps the depth of the mixture and so its baking time. */
function scaleTinWidth(widthCm: number, factor: number): number {
  return Math.max(MIN_TIN_WIDTH_CM, Math.round(widthCm * Math.sqrt(factor)));
}

/** A temperature below the oven range is a food safety minimum, so it rounds up. */
function convertToFahrenheit(celsius: number): number {
  const fahrenheit = (celsius * 9) / 5 + 32;
  return celsius < MIN_OVEN_CELSIUS
    ? Math.ceil(fahrenheit)
    : roundToStep(fahrenheit, OVEN_DIAL_STEP_FAHRENHEIT);
}

/** US convection settings are one dial step below the conventional one. */
function formatFahrenheit(celsius: number, hasFanSetting: boolean): string {
  const fahrenheit = convertToFahrenheit(celsius);
  if (!hasFanSetting) return `${fahrenheit}°F`;
  return `${fahrenheit}°F (${fahrenheit - OVEN_DIAL_STEP_FAHRENHEIT}°F convection)`;
}

function measureInches(mm: number): Amount {
  const inches = mm / MM_PER_INCH;
  return { quantity: roundToStep(inches, inches < 2 ? 0.25 : 1), unit: 'inch' };
}

function convertToUsUnits(step: string, formatAmount: StepOptions['formatAmount']): string {
  return step
    .replace(TEMPERATURE_PATTERN, (_match, celsius: string, fanCelsius?: string) =>
      formatFahrenheit(Number(celsius), fanCelsius !== undefined),
    )
    .replace(LENGTH_PATTERN, (_match, length: string, unit: string) =>
      formatAmount(measureInches(Number(length) * (unit === 'cm' ? 10 : 1))),
    );
}

/** These numbers start with a vowel sound, as in "an 8 inch tin". */
function correctArticles(step: string): string {
  return step.replace(/\ba (?=(?:8|11|18) )/g, 'an ');
}

/** Scales the amounts and tin sizes in `step`, and converts them and its temperatures and lengths to `units`. */
export function scaleStep(step: string, { factor, units, formatAmount }: StepOptions): string {
  const scaledStep = step
    .replace(AMOUNT_PATTERN, (_match, quantity: string, unit: string) =>
      formatAmount(measureStepAmount(Number(quantity) * factor, unit, units)),
    )
    .replace(TIN_WIDTH_PATTERN, (widthCm) => String(scaleTinWidth(Number(widthCm), factor)));
  return correctArticles(units === 'metric' ? scaledStep : convertToUsUnits(scaledStep, formatAmount));
}

export function hasCookingTime(step: string): boolean {
  return /\d minutes?\b/.test(step);
}
