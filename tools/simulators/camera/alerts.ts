export interface Alert {
  type?: string;
  state?: string;
  time?: string;
  target?: string;
  plate?: string;
}

/** An alert in the shape of Hikvision's, with the unescaped "&" that some firmware sends. */
export function alertXml({ type = 'fielddetection', state = 'active', time, target, plate }: Alert): string {
  const element = (name: string, text: string | undefined) => (text ? `<${name}>${text}</${name}>` : '');
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<EventNotificationAlert version="2.0">',
    element('channelID', '1'),
    element('dateTime', time ?? new Date().toISOString()),
    element('eventType', type),
    element('eventState', state),
    element('channelName', 'Till & door'),
    element('DetectionRegionEntry', element('detectionTarget', target)),
    element('ANPR', element('licensePlate', plate)),
    '</EventNotificationAlert>',
  ].join('\n');
}

/** Posts an alert as a camera does: XML alone, or multipart with pictures that have no file names. */
export function pushAlert(url: string, alert: Alert, pictures: Buffer[] = []): Promise<Response> {
  const xml = Buffer.from(alertXml(alert));
  if (!pictures.length)
    return fetch(url, { method: 'POST', headers: { 'content-type': 'application/xml' }, body: xml });

  const part = (name: string, type: string, bytes: Buffer) => [
    Buffer.from(`--boundary\r\nContent-Disposition: form-data; name="${name}"\r\nContent-Type: ${type}\r\n\r\n`),
    bytes,
    Buffer.from('\r\n'),
  ];
  const body = Buffer.concat([
    ...part('alert', 'application/xml', xml),
    ...pictures.flatMap((picture, index) => part(`picture${index}`, 'image/jpeg', picture)),
    Buffer.from('--boundary--\r\n'),
  ]);
  return fetch(url, { method: 'POST', headers: { 'content-type': 'multipart/form-data; boundary=boundary' }, body });
}
