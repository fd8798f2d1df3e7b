import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_POINTS = { width: 595, height: 842 };
// iOS ignores the page's own margin.
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

/** The share sheet offers to print the file, save it or send it on. */
export async function sendToPrinter(html: string, title: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGINS });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}
