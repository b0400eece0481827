import {journey} from '#journey';

journey(
  'WhatsApp opens as the app, else as the web chat, else a toast gives the number',
  async ({phone}) => {
    await phone.open();
    await phone.see('Featured');
    await phone.tap('Chat on WhatsApp');
    await phone.seeLinkOpened(/^whatsapp:\/\/send\?phone=447700900123/);

    phone.device.unopenableLinks = /^whatsapp:/;
    await phone.tap('Chat on WhatsApp');
    await phone.seeLinkOpened(/^https:\/\/wa\.me\/447700900123/);

    phone.device.unopenableLinks = /./;
    await phone.tap('Chat on WhatsApp');
    await phone.see("We couldn't open WhatsApp. Message us on +447700900123.");
    expect(phone.device.openedLinks).toHaveLength(2);
  },
);
