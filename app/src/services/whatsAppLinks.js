export const whatsAppLinks = (digits, text) => [
  `whatsapp://send?phone=${digits}&text=${text}`,
  `https://wa.me/${digits}?text=${text}`,
];
