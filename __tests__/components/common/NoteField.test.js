import { fireEvent, screen } from '@testing-library/react-native';
import { NoteField } from '../../../src/components/common/NoteField';
import { renderComponent } from '../../support/renderComponent';

function renderNote(note = '') {
  const onSave = jest.fn();
  renderComponent(<NoteField note={note} onSave={onSave} />);
  return { onSave, field: screen.getByLabelText('Note') };
}

test('saves when the field loses focus', () => {
  const { onSave, field } = renderNote();

  fireEvent.changeText(field, 'Thin 1:1');
  fireEvent(field, 'blur');

  expect(onSave).toHaveBeenCalledWith('Thin 1:1');
});

test('saves when its screen closes', () => {
  const { onSave, field } = renderNote();

  fireEvent.changeText(field, 'Thin 1:1');
  screen.unmount();

  expect(onSave).toHaveBeenCalledWith('Thin 1:1');
});

test('refuses the 501st character and names the limit', () => {
  const { field } = renderNote('色'.repeat(500));

  fireEvent.changeText(field, '色'.repeat(501));

  expect(field).toHaveDisplayValue('色'.repeat(500));
  expect(screen.getByRole('alert')).toHaveTextContent(
    'A note holds up to 500 characters.',
  );
});

test('a merged note over the limit can be shortened', () => {
  const { field } = renderNote('a'.repeat(700));

  fireEvent.changeText(field, 'a'.repeat(699));

  expect(field).toHaveDisplayValue('a'.repeat(699));
});
