import { fireEvent, screen } from 'expo-router/testing-library';

/** Finds a chart and gives it a width, since Jest has no layout. */
export async function findChart(name) {
  const chart = await screen.findByRole('slider', { name });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  return chart;
}

/** A screen reader's swipe: `increment` selects the next point, `decrement` the previous. */
export function stepChart(chart, actionName) {
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
}
