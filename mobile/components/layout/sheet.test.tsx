import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextBox } from '@/components/form/text-box';
import { Sheet, SheetHost } from './sheet';

const titles = () => screen.queryAllByRole('heading').map((heading) => heading.props.children);
const sheets = (open, onClose) =>
  ['Shift', 'Start'].map((title) => (
    <Sheet key={title} open={open.includes(title)} onClose={onClose} title={title}>
      {null}
    </Sheet>
  ));

test('the newest sheet covers the others, and one that its screen closes leaves at once and in silence', () => {
  const onClose = jest.fn();
  render(sheets(['Start'], onClose), { wrapper: SheetHost });
  screen.rerender(sheets(['Start', 'Shift'], onClose));
  expect(titles()).toEqual(['Shift']);
  const reportClosed = screen.UNSAFE_getAllByType(BottomSheet)[1].props.onClose;
  screen.rerender(sheets(['Start'], onClose));
  expect(titles()).toEqual(['Start']);
  act(reportClosed);
  expect(onClose).not.toHaveBeenCalled();
  act(screen.UNSAFE_getByType(BottomSheet).props.onClose);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('an input in a sheet shows what its screen made of the typed text', () => {
  function Form() {
    const [code, setCode] = useState('');
    return (
      <Sheet open onClose={() => undefined} title="Branch">
        <TextBox label="Code" value={code} onChange={(text) => setCode(text.toUpperCase())} />
      </Sheet>
    );
  }
  render(<Form />, { wrapper: SheetHost });
  fireEvent.changeText(screen.getByLabelText('Code'), 'kd1');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('KD1');
});
