import { screen } from '@testing-library/react-native';

export const findButton = (name) => screen.findByRole('button', { name });
