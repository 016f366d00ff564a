import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { PdfView } from '@/platform/documents/PdfView';

function renderPdfView(onError = jest.fn()) {
  render(<PdfView uri="file:///cache/INV-0001.pdf" label="INV-0001.pdf" onError={onError} />);
  return Pdf.mock.lastCall[0];
}

test('the native viewer opens the local file', () => {
  expect(renderPdfView().source).toEqual({ uri: 'file:///cache/INV-0001.pdf' });
});

test("the native viewer's error is reported", () => {
  const onError = jest.fn();
  const error = new Error('Load pdf failed');
  renderPdfView(onError).onError(error);
  expect(onError).toHaveBeenCalledWith(error);
});
