import { pressButton, renderWithProviders } from './render';
import { TEST_VOLUME } from './textbooks';

export function openVolume(device) {
  return renderWithProviders(device, 'TextbookVolume', { volumeId: TEST_VOLUME.id });
}

export function pressImportButton() {
  return pressButton(/^[导匯]入 [\d,]+ /);
}
