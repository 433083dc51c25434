import { readFileSync } from 'node:fs';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { ScrollView } from 'react-native';

import type { ProjectEstimate } from '@/domain/types';
import { saveCompany } from '@/redux/companySlice';
import { createEstimate } from '@/redux/estimateThunks';
import { setPreferences } from '@/redux/preferencesSlice';
import { device } from '@/testing/device';
import { htmlText } from '@/testing/htmlText';
import { launchedStore } from '@/testing/launchedStore';
import { printToFileAsync } from '@/testing/native/expo-print';
import { shareAsync } from '@/testing/native/expo-sharing';
import { injectJavaScript } from '@/testing/native/react-native-webview';
import { renderApp, settle } from '@/testing/renderApp';
import { sampleLine, sampleProject } from '@/testing/samples';

const PNG = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x00, 0xff]);
const DRAWING = `data:image/png;base64,${PNG.toString('base64')}`;

const button = (name: string) => screen.findByRole('button', { name });
const press = async (name: string) => fireEvent.press(await button(name));
const webView = () => screen.findByTestId('web-view');

async function openEditor(project: ProjectEstimate = sampleProject(), company = 'Sample Plumbing') {
  const { dispatch } = await launchedStore();
  await dispatch(setPreferences({ setupDone: true }));
  await dispatch(saveCompany({ name: company }));
  await dispatch(createEstimate(project));
  await renderApp(`/project/${project.header.id}`);
}

/** Answers as the pad's page does at the end of a stroke. */
async function draw() {
  const page = await webView();
  fireEvent(page, 'message', { nativeEvent: { data: 'END' } });
  expect(injectJavaScript).toHaveBeenLastCalledWith(expect.stringContaining('readSignature()'));
  fireEvent(page, 'message', { nativeEvent: { data: DRAWING } });
}

/** The file that reached the share sheet. */
async function sharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  await settle();
  const url = new URL(shareAsync.mock.calls[0]?.[0] ?? '');
  const content = readFileSync(url, 'utf8');
  return { path: decodeURIComponent(url.pathname), content, text: htmlText(content) };
}

beforeEach(() => [printToFileAsync, shareAsync, injectJavaScript].forEach((fake) => fake.mockClear()));

describe('signing', () => {
  it('sets Accepted, and puts the name, signature and date on the PDF (acceptance check 6)', async () => {
    await openEditor(sampleProject({ clientName: '' }));
    await press('Sign');
    await draw();
    expect(await button('Accept and sign')).toBeDisabled();
    fireEvent.changeText(screen.getByLabelText('Client name'), 'Sample Client');
    await waitFor(async () => expect(await button('Accept and sign')).toBeEnabled());
    await press('Accept and sign');
    await button('Status: Accepted');
    const [stored = ''] = device.files('documents/files/signatures');
    expect(readFileSync(device.path('documents/files/signatures', stored))).toEqual(PNG);

    await press('Share');
    const { content, text } = await sharedFile();
    expect(text).toContain(`Accepted by\nSample Client\nDate signed\n${format(new Date(), 'd MMMM yyyy')}`);
    expect(text).toContain('The estimate “Tap swap” is accepted at a total of $50.00.');
    expect(content).toContain(`src="${DRAWING}"`);
    expect(screen.queryByText('Mark as Sent?')).toBeNull();
  });

  it('keeps the pad as it is while the name is typed, and the page still under a finger', async () => {
    await openEditor();
    await press('Sign');
    const { source } = (await webView()).props;
    await draw();
    fireEvent.changeText(screen.getByLabelText('Client name'), 'Another Client');
    await settle();
    // A new source would load the page again, and lose the stroke.
    expect((await webView()).props.source).toBe(source);
    expect(source.html).toContain("default-src 'none'");

    const scrolls = () => screen.UNSAFE_getAllByType(ScrollView).at(-1)?.props.scrollEnabled;
    fireEvent(screen.getByLabelText('Signature pad'), 'touchStart');
    expect(scrolls()).toBe(false);
    fireEvent(screen.getByLabelText('Signature pad'), 'touchCancel');
    expect(scrolls()).toBe(true);

    await press('Clear');
    expect(injectJavaScript).toHaveBeenCalledWith(expect.stringContaining('clearSignature()'));
    expect(await button('Accept and sign')).toBeDisabled();
  });

  it('keeps the drawing when the disk is full', async () => {
    await openEditor();
    await press('Sign');
    await draw();
    await settle();
    device.fail('full');
    await press('Accept and sign');
    await screen.findByText(/Storage is full/);
    expect(device.files('documents/files')).toEqual([]);
    device.recover();
    await press('Accept and sign');
    await button('Status: Accepted');
  });

  it('asks first about an unmeasured line', async () => {
    await openEditor(sampleProject({}, [sampleLine({ needsMeasure: true })]));
    await press('Sign');
    await screen.findByText('1 item is not measured');
    await press('Sign anyway');
    expect(await button('Accept and sign')).toBeOnTheScreen();
  });

  it('is refused for a Declined estimate', async () => {
    await openEditor(sampleProject({ status: 'Declined' }));
    await press('Sign');
    expect(await screen.findByText(/This estimate was declined/)).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('opens the share sheet from the preview, and Mark as Sent sets Sent (acceptance check 7)', async () => {
    await openEditor(sampleProject({ title: '1/2" tap, 50% #2', clientName: 'Åsa 山田', currency: 'EUR' }));
    await press('Preview PDF');
    const preview = (await webView()).props;
    expect(preview.javaScriptEnabled).toBe(false);
    expect(preview.onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);

    await press('Share');
    const { path, content } = await sharedFile();
    expect(path).toMatch(/\/files\/pdfs\/[^/]+\/Estimate - 1 2 tap, 50 2 - Åsa 山田\.pdf$/);
    expect(content).toBe(`%PDF-${preview.source.html}`);
    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
    expect(shareAsync).toHaveBeenCalledWith(
      expect.anything(),
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
    expect(device.files('cache')).toEqual([]);

    await press('Mark as Sent');
    await press('Back');
    await button('Status: Sent');
  });

  it('uses a tax rate that is still being typed, and can leave a Draft as it is', async () => {
    await openEditor();
    fireEvent.changeText(await screen.findByLabelText('Tax %'), '15');
    await press('Share');
    expect((await sharedFile()).text).toContain('Tax (15%)\n$7.50\nTotal\n$57.50');
    await press('Keep as Draft');
    await button('Status: Draft');
  });

  it('offers to measure an unmeasured line, and previews the new total instead of sharing', async () => {
    await openEditor(sampleProject({}, [sampleLine({ unit: 'L', needsMeasure: true })]));
    await press('Preview PDF');
    await webView();
    await press('Share');
    await press('Measure');
    fireEvent.changeText(await screen.findByLabelText('Quantity'), '3');
    await settle();
    await press('Set quantities');
    await waitFor(async () =>
      expect(htmlText((await webView()).props.source.html)).toContain('Total\n$150.00'),
    );
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('asks for a missing company name', async () => {
    await openEditor(sampleProject(), '');
    await press('Share');
    fireEvent.changeText(await screen.findByLabelText('Company name'), 'Late Plumbing');
    await settle();
    await press('Save');
    expect((await sharedFile()).text).toMatch(/^Late Plumbing\n/);
  });

  it('shares nothing and leaves nothing when the disk fills after printing', async () => {
    await openEditor();
    await button('Share');
    device.fail('full', 1);
    await press('Share');
    await screen.findByText(/Storage is full/);
    expect(shareAsync).not.toHaveBeenCalled();
    expect([...device.files('cache'), ...device.files('documents/files')]).toEqual([]);
  });
});
