import { screen, waitFor } from '@testing-library/react-native';
import {
  createTestDevice,
  launch,
  launchSignedIn,
  tap,
} from '../../../../../test/screens/index.tsx';
import { createStorage, defineUnsent } from '../../storage/index.ts';
import { texts as auth } from '../auth/texts.ts';
import { deletionTexts } from './deletion-texts.ts';
import { texts } from './texts.ts';

test('the export is shared, and deleting the account leaves nothing of it on any phone', async () => {
  const { device, quit } = await launchSignedIn();
  await tap('Profile');
  await tap(texts.en.title);
  expect(await screen.findByText(texts.en.thisDevice)).toBeVisible();
  const { id, nationalId } = JSON.parse(device.readStores().secrets.profile);
  expect(JSON.stringify(device.readStores().records)).not.toContain(nationalId);

  const phoneInDrawer = createTestDevice();
  const draft = defineUnsent(id, 'draft');
  await createStorage(phoneInDrawer).write(draft, 'A pothole');
  await phoneInDrawer.files.write({ folder: draft.key, name: 'photo' }, new Uint8Array());

  await tap(texts.en.export);
  await waitFor(() => expect(device.files.share).toHaveBeenCalled());
  const { bytes } = await device.files.open(device.files.share.mock.calls[0][0]);
  expect(Buffer.from(bytes).toString()).toContain(nationalId);

  await tap(texts.en.deleteAccount);
  await tap(deletionTexts.en.delete);
  await tap(deletionTexts.en.deleteNow);
  expect(await screen.findByText(auth.en.deleted)).toBeVisible();
  expect(device.pickers.forgetUser).toHaveBeenCalled();
  const { secrets, records, folders } = device.readStores();
  expect({ secrets, folders }).toEqual({ secrets: {}, folders: {} });
  expect(Object.keys(records).filter((key) => !key.startsWith('device/'))).toEqual(['format']);

  await quit();
  await launch(phoneInDrawer);
  await waitFor(() => expect(phoneInDrawer.readStores().folders).toEqual({}));
  expect(JSON.stringify(phoneInDrawer.readStores())).not.toContain(id);
});
