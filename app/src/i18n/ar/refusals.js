/** The Arabic for each code in the rules' REFUSALS. */
export const refusals = {
  // Any request
  invalid_request: 'لم نفهم البيانات المرسلة.',
  request_too_large: 'حجم البيانات أكبر من المسموح.',
  not_json: 'أرسل الطلب بصيغة JSON.',
  cursor_invalid: 'هذه الصفحة لم تعد متاحة. حدّث القائمة.',
  unauthenticated: 'سجّل دخولك لتكمل.',
  forbidden: 'هذه الخطوة لفريق المتجر فقط.',
  not_found: 'لم نجد ما تبحث عنه.',
  too_many_requests: 'محاولات كثيرة في وقت قصير. انتظر دقيقة ثم حاول مرة أخرى.',
  server_error: 'حدثت مشكلة عندنا. حاول مرة أخرى.',

  // Any field
  required: 'من فضلك املأ هذه الخانة.',
  choice_required: 'من فضلك حدّد اختيارك.',
  text_invalid: 'في النص رمز لا يمكن حفظه. اكتبه مرة أخرى.',
  name_too_long: 'الحد الأقصى 100 حرف.',
  text_too_long: 'الحد الأقصى 300 حرف.',
  number_invalid: 'اكتب العدد بالأرقام فقط.',
  number_not_whole: 'اكتب عددًا صحيحًا بدون كسور.',
  number_ambiguous:
    'هذا الرقم يُقرأ بطريقتين. اكتبه بدون نقطة أو فاصلة، مثل 1250.',

  // Accounts
  phone_invalid: 'اكتب رقم موبايل مصري، مثل 01001234567.',
  email_invalid: 'اكتب إيميلًا صحيحًا، مثل mona@example.com.',
  contact_required: 'اكتب إيميلك أو رقم موبايلك.',
  email_taken: 'هذا الإيميل له حساب بالفعل. سجّل دخولك به.',
  phone_taken: 'هذا الرقم له حساب بالفعل. سجّل دخولك به.',
  password_too_short: 'استخدم 8 أحرف على الأقل.',
  password_too_long: 'الحد الأقصى 128 حرفًا.',
  wrong_credentials: 'كلمة السر لا تطابق هذا الإيميل أو الرقم.',
  wrong_password: 'هذه ليست كلمة السر الحالية.',
  too_many_attempts: 'محاولات خاطئة كثيرة. حاول مرة أخرى بعد 15 دقيقة.',
  code_invalid:
    'الكود من 8 حروف إنجليزية وأرقام، وليس فيه 0 أو O أو 1 أو I أو L.',
  reset_code_wrong:
    'الكود غير صحيح أو انتهت صلاحيته. راجعه أو اطلب منا كودًا جديدًا.',
  account_unknown: 'لا يوجد عميل بهذا الإيميل أو الرقم.',
  reset_for_staff: 'كلمة السر لفريق المتجر تُغيَّر من الخادم، وليس بكود.',
  last_staff: 'لا يمكن حذف آخر حساب في فريق المتجر.',

  // Addresses
  governorate_required: 'اختر محافظتك.',
  street_too_long: 'الحد الأقصى 200 حرف.',
  address_required: 'اختر عنوان التوصيل.',
  address_in_use:
    'اشتراكك يصل إلى هذا العنوان. غيّر عنوان الاشتراك أو ألغِه أولًا.',
  too_many_addresses: 'يمكنك حفظ 20 عنوانًا. أزل واحدًا لتضيف غيره.',

  // Scents, mixes and boxes
  scent_name_length: 'اختر اسمًا من حرفين إلى 30 حرفًا.',
  scent_name_letter: 'يجب أن يحتوي الاسم على حرف واحد على الأقل.',
  layer_needs_notes: 'اختر من نوتة إلى 3 نوتات لكل طبقة.',
  layer_full: 'الطبقة تتسع لـ3 نوتات فقط. أزل واحدة أولًا.',
  note_unknown: 'إحدى هذه النوتات ليست عندنا.',
  note_retired: 'إحدى هذه النوتات لم تعد متاحة.',
  note_repeated: 'لا يمكن اختيار النوتة نفسها مرتين.',
  note_wrong_layer: 'إحدى هذه النوتات تخص طبقة أخرى.',
  note_wrong_family: 'إحدى هذه النوتات من عائلة عطرية أخرى.',
  mix_same_product: 'اختر عطرين مختلفين.',
  mix_ratio: 'اختر نسبة من 30/70 إلى 70/30، بخطوات من 10.',
  box_size: 'علبة العينات تضم من 3 إلى 5 عينات مختلفة.',
  sample_unavailable: 'إحدى هذه العينات لم تعد متاحة.',

  // Orders
  product_unavailable: 'لم يعد متاحًا',
  size_unavailable: 'لم يعد متاحًا بهذا الحجم',
  qty_range: 'اختر كمية من 1 إلى 10.',
  cart_empty: 'سلتك فارغة.',
  too_many_lines: 'الطلب الواحد يتسع لـ50 صنفًا على الأكثر.',
  points_step: 'استخدم النقاط بالمئات، مثل 100 أو 500.',
  total_changed: 'تغيّر الإجمالي. راجع الإجمالي الجديد قبل تأكيد الطلب.',
  idempotency_key_required:
    'أرسل مع الطلب ترويسة Idempotency-Key لا تزيد على 200 حرف.',
  idempotency_key_reused: 'سبق تسجيل طلب مختلف بهذا المفتاح. راجع طلباتك.',
  status_stale: 'تغيّرت الحالة منذ آخر مرة رأيتها.',
  status_not_allowed: 'هذه الخطوة غير ممكنة من الحالة الحالية.',
  cancel_too_late: 'لم يعد الإلغاء ممكنًا من هنا. تواصل مع الدعم.',
  order_search_invalid: 'اكتب رقم الطلب أو رقم الموبايل كاملًا.',

  // Referrals
  referral_unknown: 'لا نعرف هذا الكود. تأكد منه مع صديقك.',
  referral_own: 'هذا كودك أنت. شاركه مع صديق.',
  referral_used: 'استخدمت كود صديق من قبل.',
  referral_too_late: 'كود الصديق يُستخدم قبل طلبك الأول فقط.',
  referral_mutual: 'هذا الصديق استخدم كودك، فلا يمكنك استخدام كوده.',

  // Reviews, consultations and subscriptions
  rating_range: 'اختر من نجمة إلى 5 نجوم.',
  review_too_long: 'الحد الأقصى 500 حرف.',
  review_not_buyer: 'يمكنك تقييم العطر بعد أن تستلم زجاجة كاملة منه.',
  review_exists: 'قيّمت هذا العطر من قبل.',
  occasions_required: 'اختر مناسبة واحدة على الأقل.',
  consultation_open: 'عندك طلب استشارة مفتوح، وسنتواصل معك.',
  families_required: 'اختر عائلة عطرية واحدة على الأقل.',
  delivery_day_range: 'اختر يومًا من 1 إلى 28.',
  subscription_missing: 'لا يوجد اشتراك حالي. ابدأ اشتراكًا جديدًا.',
  shipment_not_waiting: 'لا توجد شحنة معلّقة لهذا الاشتراك.',
  no_product_to_send:
    'لا يوجد في العائلات المختارة عطر متاح بحجم الاشتراك وفي حدود سقف السعر.',

  // The catalogue and settings
  id_invalid: 'استخدم حتى 64 من الحروف الإنجليزية والأرقام والشرطات.',
  id_taken: 'هذا المعرّف مستخدم بالفعل.',
  description_too_long: 'الحد الأقصى 1,000 حرف.',
  product_notes_count: 'اختر من نوتة إلى 24 نوتة لهذه الطبقة.',
  longevity_range: 'اكتب مدة الثبات من ساعة إلى 24 ساعة.',
  sizes_count: 'أضف من حجم واحد إلى 8 أحجام.',
  size_range: 'اكتب حجمًا من 1 إلى 1,000 مل.',
  size_repeated: 'لا يمكن تكرار الحجم نفسه.',
  price_range: 'اكتب سعرًا من 1 إلى 100,000 ج.م.',
  fee_range: 'اكتب رسومًا من 0 إلى 10,000 ج.م.',
  weight_range: 'اختر درجة ثقل من 1 إلى 5.',
  other_names_count: 'الحد الأقصى 20 اسمًا آخر.',
  catalogue_full: 'المتجر يتسع لـ2,000 منتج معروض. أوقف منتجًا أولًا.',
  whatsapp_invalid: 'اكتب رقم موبايل مصري، أو رقمًا آخر مع كود الدولة.',

  // Photos
  photos_count: 'الحد الأقصى 8 صور للمنتج.',
  photo_unknown: 'إحدى الصور غير موجودة. ارفعها مرة أخرى.',
  photo_repeated: 'هذه الصورة مضافة بالفعل.',
  photo_required: 'اختر صورة لرفعها.',
  photo_too_large: 'الحد الأقصى لحجم الصورة 15 ميجابايت.',
  photo_too_many_pixels: 'الحد الأقصى لدقة الصورة 50 ميجابكسل.',
  photo_heic: 'هذه الصورة بصيغة HEIC. احفظها بصيغة JPEG وحاول مرة أخرى.',
  photo_format: 'استخدم صورة بصيغة JPEG أو PNG أو WebP.',
  photo_damaged: 'هذه الصورة تالفة. جرّب نسخة أخرى.',
};
