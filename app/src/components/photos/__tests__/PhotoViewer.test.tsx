import { fireEvent, render, screen } from '@testing-library/react-native';
import '@/i18n/laterCatalogues';
import { PhotoViewer } from '../PhotoViewer';

it('turns pages on a phone, and says which photo it was closed on', () => {
  const photos = ['a', 'b', 'c'].map((label) => ({ label, source: `file:///${label}.jpg` }));
  const onClose = jest.fn();
  render(<PhotoViewer photos={photos} startAt={1} onClose={onClose} />);
  expect(screen.getByText('الصورة 2 من 3')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'تكبير' }));
  fireEvent.press(screen.getByRole('button', { name: 'الصورة التالية' }));
  expect(screen.getByRole('button', { name: 'الصورة التالية' })).toBeDisabled();

  fireEvent.press(screen.getByRole('button', { name: 'إغلاق' }));
  expect(onClose).toHaveBeenCalledWith(2);
});
