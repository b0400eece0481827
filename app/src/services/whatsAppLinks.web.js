// A browser never reports that whatsapp:// failed, so it goes straight to the web chat.
export const whatsAppLinks = (digits, text) => [
  `https://wa.me/${digits}?text=${text}`,
];
