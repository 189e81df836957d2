export const TEST_PIN = '2580';
export const WRONG_PIN = '1397';
