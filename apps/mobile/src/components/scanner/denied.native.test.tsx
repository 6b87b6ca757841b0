import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { BarcodeCamera } from './BarcodeCamera';

jest.mock('expo-camera', () => ({ useCameraPermissions: () => [{ granted: false, canAskAgain: false }] }));

test('with the camera denied, the scanner links to the settings and takes a typed barcode', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const onScan = jest.fn();
  render(<BarcodeCamera onScan={onScan} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  fireEvent.changeText(screen.getByLabelText('Barcode'), '4780012345677');
  fireEvent.press(screen.getByRole('button', { name: 'Add' }));

  expect(openSettings).toHaveBeenCalled();
  expect(onScan).toHaveBeenCalledWith(expect.objectContaining({ text: '4780012345677' }));
});
