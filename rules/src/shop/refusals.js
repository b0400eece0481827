/** Every reason the shop can say no. The server sends the code and the app translates it. */
export const REFUSALS = {
  // Any request
  invalid_request: 'That request could not be understood.',
  request_too_large: 'That request is too large.',
  not_json: 'Send the request as JSON.',
  cursor_invalid: 'That page is no longer available. Refresh the list.',
  unauthenticated: 'Please sign in to continue.',
  forbidden: 'Only shop staff can do this.',
  not_found: 'We could not find that.',
  too_many_requests: 'Too many requests. Wait a minute and try again.',
  server_error: 'Something went wrong on our side. Please try again.',

  // Any field
  required: 'Please fill this in.',
  choice_required: 'Please choose one.',
  text_invalid: 'This has a character we cannot save. Please retype it.',
  name_too_long: 'Use 100 characters or fewer.',
  text_too_long: 'Use 300 characters or fewer.',
  number_invalid: 'Enter a number, in digits only.',
  number_not_whole: 'Enter a whole number, without a fraction.',
  number_ambiguous:
    'That could be read two ways. Enter digits only, such as 1250.',

  // Accounts
  phone_invalid: 'Enter an Egyptian mobile number, such as 01001234567.',
  email_invalid: 'Enter an email address, such as mona@example.com.',
  contact_required: 'Enter your email or mobile number.',
  email_taken: 'This email already has an account. Sign in instead.',
  phone_taken: 'This number already has an account. Sign in instead.',
  password_too_short: 'Use at least 8 characters.',
  password_too_long: 'Use 128 characters or fewer.',
  wrong_credentials: 'That password does not match this email or number.',
  wrong_password: 'That is not your current password.',
  too_many_attempts: 'Too many wrong passwords. Try again in 15 minutes.',
  code_invalid: 'A code has 8 letters and digits, and never 0, O, 1, I or L.',
  reset_code_wrong:
    'That code is wrong or has expired. Check it, or ask us for a new one.',
  account_unknown: 'No customer has this email or number.',
  reset_for_staff: 'Staff passwords are reset on the server, not by code.',
  last_staff: 'The last staff account cannot be deleted.',

  // Addresses
  governorate_required: 'Choose your governorate.',
  street_too_long: 'Use 200 characters or fewer.',
  address_required: 'Choose a delivery address.',
  address_in_use:
    'Your subscription is delivered here. Change its address or cancel it first.',
  too_many_addresses: 'You can save 20 addresses. Remove one to add another.',

  // Scents, mixes and boxes
  scent_name_length: 'Give it a name of 2–30 characters.',
  scent_name_letter: 'The name needs at least one letter.',
  layer_needs_notes: 'Choose 1–3 notes for each layer.',
  layer_full: 'A layer holds up to 3 notes. Remove one first.',
  note_unknown: 'We do not have one of these notes.',
  note_retired: 'One of these notes is no longer available.',
  note_repeated: 'A note can be chosen only once.',
  note_wrong_layer: 'One of these notes belongs to another layer.',
  note_wrong_family: 'One of these notes belongs to another family.',
  mix_same_product: 'Choose two different fragrances.',
  mix_ratio: 'Choose a ratio from 30/70 to 70/30, in steps of 10.',
  box_size: 'A discovery box holds 3–5 different samples.',
  sample_unavailable: 'One of these samples is no longer available.',

  // Orders
  product_unavailable: 'No longer available',
  size_unavailable: 'No longer available in this size',
  qty_range: 'Choose a quantity from 1 to 10.',
  cart_empty: 'Your cart is empty.',
  too_many_lines: 'An order holds up to 50 different items.',
  points_step: 'Use points in hundreds, such as 100 or 500.',
  total_changed: 'The total has changed. Check the new total before you order.',
  idempotency_key_required:
    'Send an Idempotency-Key header of up to 200 characters.',
  idempotency_key_reused:
    'This key already placed a different order. Check your orders.',
  status_stale: 'The status has changed since you last looked.',
  status_not_allowed: 'That step is not possible from the current status.',
  cancel_too_late:
    'It is too late to cancel this here. Please contact support.',
  order_search_invalid: 'Enter an order number or a whole mobile number.',

  // Referrals
  referral_unknown: 'We do not know that code. Check it with your friend.',
  referral_own: 'That is your own code. Share it with a friend.',
  referral_used: "You have already used a friend's code.",
  referral_too_late: "A friend's code works only before your first order.",
  referral_mutual: 'This friend used your code, so you cannot use theirs.',

  // Reviews, consultations and subscriptions
  rating_range: 'Choose from 1 to 5 stars.',
  review_too_long: 'Use 500 characters or fewer.',
  review_not_buyer:
    'You can review a fragrance once a full bottle has been delivered to you.',
  review_exists: 'You have already reviewed this fragrance.',
  occasions_required: 'Choose at least one occasion.',
  consultation_open: 'You already have an open request. We will be in touch.',
  families_required: 'Choose at least one family.',
  delivery_day_range: 'Choose a day from 1 to 28.',
  subscription_missing: 'There is no running subscription. Start a new one.',
  shipment_not_waiting: 'This subscription has no shipment waiting.',
  no_product_to_send:
    "No active product in the chosen families has the plan's size within the price ceiling.",

  // The catalogue and settings
  id_invalid: 'Use up to 64 Latin letters, digits and dashes.',
  id_taken: 'That id is already in use.',
  description_too_long: 'Use 1,000 characters or fewer.',
  product_notes_count: 'Choose 1–24 notes for this layer.',
  longevity_range: 'Enter from 1 to 24 hours.',
  sizes_count: 'Give from 1 to 8 sizes.',
  size_range: 'Enter a size from 1 to 1,000 ml.',
  size_repeated: 'Each size can be listed only once.',
  price_range: 'Enter a price from 1 to 100,000 EGP.',
  fee_range: 'Enter a fee from 0 to 10,000 EGP.',
  weight_range: 'Choose a weight from 1 to 5.',
  other_names_count: 'Give up to 20 other names.',
  catalogue_full: 'The shop holds 2,000 active products. Switch one off first.',
  whatsapp_invalid:
    'Enter an Egyptian mobile number, or another number with its country code.',

  // Photos
  photos_count: 'A product can have up to 8 photos.',
  photo_unknown: 'One of these photos is missing. Upload it again.',
  photo_repeated: 'This photo has already been added.',
  photo_required: 'Choose a photo to upload.',
  photo_too_large: 'A photo can be up to 15 MB.',
  photo_too_many_pixels: 'A photo can be up to 50 megapixels.',
  photo_heic: 'This is a HEIC photo. Save it as JPEG and try again.',
  photo_format: 'Use a JPEG, PNG or WebP photo.',
  photo_damaged: 'This photo is damaged. Try another copy.',
};
