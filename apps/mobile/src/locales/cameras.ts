import type { addressErrors, cameraErrors } from '@crm/core/cameras';
import type { ErrorTexts, Texts } from './types';

export const texts = {
  title: ['Surveillance', 'Видеонаблюдение', 'Videokuzatuv'],
  none: ['This branch has no cameras yet.', 'В этом филиале пока нет камер.', 'Bu filialda hali kamera yoʻq.'],
  needsBranch: ['Create a branch first.', 'Сначала создайте филиал.', 'Avval filial yarating.'],
  add: ['Add camera', 'Добавить камеру', 'Kamera qoʻshish'],
  edit: ['Edit camera', 'Настройки камеры', 'Kamera sozlamalari'],
  editNamed: ['Edit {{name}}', 'Изменить: {{name}}', 'Tahrirlash: {{name}}'],
  remove: ['Remove camera', 'Удалить камеру', 'Kamerani oʻchirish'],
  removeWarning: [
    'Its recordings and recognitions can no longer be opened.',
    'Её записи и распознавания больше нельзя будет открыть.',
    'Uning yozuvlari va aniqlashlarini boshqa ochib boʻlmaydi.',
  ],
  noPicture: ['No picture', 'Нет изображения', 'Tasvir yoʻq'],
  mainStream: ['Main stream address', 'Адрес основного потока', 'Asosiy oqim manzili'],
  lowStream: ['Economy stream address', 'Адрес экономного потока', 'Tejamkor oqim manzili'],
  hasLowStream: ['Has an economy stream', 'Есть экономный поток', 'Tejamkor oqimi bor'],
  lowStreamHint: [
    "The camera's sub stream, for mobile internet",
    'Дополнительный поток для мобильного интернета',
    'Mobil internet uchun qoʻshimcha oqim',
  ],
  addressKept: [
    'Saved and hidden. Leave blank to keep it.',
    'Сохранён и скрыт. Оставьте пустым, чтобы не менять.',
    'Saqlangan va yashirilgan. Oʻzgartirmaslik uchun boʻsh qoldiring.',
  ],
  hasSpeaker: ['Has a speaker', 'Есть динамик', 'Karnayi bor'],
  speakerHint: ['Hikvision two-way audio', 'Двусторонний звук Hikvision', 'Hikvision ikki tomonlama ovozi'],
  webPort: ["Camera's web port", 'Веб-порт камеры', 'Kameraning veb-porti'],

  recorder: ['Recorder', 'Регистратор', 'Registrator'],
  recorderAddress: ["This branch's recorder", 'Регистратор этого филиала', 'Shu filial registratori'],
  recorderOwn: [
    'This branch records at {{host}}.',
    'Этот филиал записывает на {{host}}.',
    'Bu filial {{host}} manziliga yozadi.',
  ],
  recorderShared: [
    "This branch uses the server's recorder.",
    'Этот филиал использует регистратор сервера.',
    'Bu filial server registratoridan foydalanadi.',
  ],
  shareRecorder: [
    "Use the server's recorder",
    'Использовать регистратор сервера',
    'Server registratoridan foydalanish',
  ],
  recorder_not_set: [
    'Run "retail-crm recorder" and set RECORDER_URL on the server, or give this branch its own recorder.',
    'Запустите «retail-crm recorder» и задайте RECORDER_URL на сервере или укажите регистратор филиала.',
    '«retail-crm recorder» ni ishga tushirib, serverda RECORDER_URL ni kiriting yoki filial registratorini koʻrsating.',
  ],
  recorder_unreachable: [
    'Check that "retail-crm recorder" is running, and its address.',
    'Проверьте, запущен ли «retail-crm recorder», и его адрес.',
    '«retail-crm recorder» ishlayotganini va manzilini tekshiring.',
  ],
  ffmpeg_missing: [
    'Pictures, recordings and Talk need it.',
    'Он нужен для снимков, записей и голосовой связи.',
    'U suratlar, yozuvlar va ovozli aloqa uchun kerak.',
  ],

  full: ['Full', 'Полное', 'Toʻliq'],
  economy: ['Economy', 'Экономное', 'Tejamkor'],
  live: ['Live', 'Эфир', 'Jonli'],
  connecting: ['Connecting…', 'Подключение…', 'Ulanmoqda…'],
  reconnecting: [
    'No video. Trying again in {{seconds}} s.',
    'Нет видео. Повтор через {{seconds}} с.',
    'Video yoʻq. {{seconds}} soniyadan keyin qayta uriniladi.',
  ],
  tryEconomy: ['Switch to economy', 'Включить экономный режим', 'Tejamkor rejimga oʻtish'],
  previous: ['Previous camera', 'Предыдущая камера', 'Oldingi kamera'],
  next: ['Next camera', 'Следующая камера', 'Keyingi kamera'],
  talk: ['Talk', 'Говорить', 'Gapirish'],
  holdToTalk: ['Hold to speak', 'Удерживайте и говорите', 'Bosib turib gapiring'],
  speaking: ['Speak now', 'Говорите', 'Gapiring'],
  microphoneDenied: ['The microphone is not allowed.', 'Нет доступа к микрофону.', 'Mikrofonga ruxsat berilmagan.'],

  recordings: ['Recordings', 'Записи', 'Yozuvlar'],
  timeline: ['Timeline', 'Шкала времени', 'Vaqt shkalasi'],
  pickMoment: [
    'Drag along the timeline to play from a moment.',
    'Проведите по шкале, чтобы выбрать момент.',
    'Kerakli vaqtni tanlash uchun shkala boʻylab suring.',
  ],
  nothingThatDay: [
    'Nothing was recorded on this day. Choose another.',
    'В этот день записей нет. Выберите другой.',
    'Bu kuni yozuv yoʻq. Boshqa kunni tanlang.',
  ],
  nothingLater: [
    'Nothing was recorded after this moment.',
    'После этого момента записей нет.',
    'Bu vaqtdan keyin yozuv yoʻq.',
  ],
  playbackFailed: ['The recording stopped loading.', 'Запись не загружается.', 'Yozuv yuklanmayapti.'],
  play: ['Play', 'Воспроизвести', 'Ijro etish'],
  pause: ['Pause', 'Пауза', 'Pauza'],
  seconds: ['{{step}} s', '{{step}} с', '{{step}} s'],
  minutes: ['{{step}} min', '{{step}} мин', '{{step}} daq'],

  recognitions: ['Recognitions', 'Распознавания', 'Aniqlashlar'],
  noRecognitions: [
    'This camera has reported nothing yet.',
    'Камера пока ничего не сообщала.',
    'Kamera hali hech narsa xabar qilmagan.',
  ],
  snapshot: ['Snapshot', 'Снимок', 'Surat'],
  intake: ['Connect recognitions', 'Подключить распознавания', 'Aniqlashlarni ulash'],
  intakeHint: [
    "Enter this address as the camera's alarm server. It is shown once, and a new one replaces the old.",
    'Укажите этот адрес в камере как сервер тревог. Он показывается один раз, а новый заменяет прежний.',
    'Bu manzilni kamerada signal serveri sifatida kiriting. U bir marta koʻrsatiladi, yangisi eskisini almashtiradi.',
  ],
  newIntake: ['Make a new address', 'Создать новый адрес', 'Yangi manzil yaratish'],
  person: ['Person', 'Человек', 'Odam'],
  vehicle: ['Vehicle', 'Транспорт', 'Transport'],
  motion: ['Motion', 'Движение', 'Harakat'],
  face: ['Face', 'Лицо', 'Yuz'],
  lineCrossed: ['Line crossed', 'Пересечение линии', 'Chiziq kesib oʻtildi'],
  intrusion: ['Intrusion', 'Вторжение', 'Hududga kirish'],
} satisfies Texts;

export const errors: ErrorTexts<typeof cameraErrors & typeof addressErrors> = {
  recorder_not_set: ['Для этого филиала не настроен регистратор.', 'Bu filial uchun registrator sozlanmagan.'],
  recorder_unreachable: [
    'Регистратор не отвечает или не принимает пароль.',
    'Registrator javob bermayapti yoki parolni qabul qilmayapti.',
  ],
  ffmpeg_missing: ['На сервере не установлен ffmpeg.', 'Serverda ffmpeg oʻrnatilmagan.'],
  no_video: ['За это время видео с камеры нет.', 'Bu vaqt uchun kameradan video yoʻq.'],
  address_expired: ['Этот адрес больше не действует.', 'Bu manzil endi amal qilmaydi.'],
  no_speaker: ['У этой камеры нет динамика.', 'Bu kameraning karnayi yoʻq.'],
  speaker_busy: ['Через эту камеру уже кто-то говорит.', 'Bu kamera orqali boshqa kishi gapiryapti.'],
  speaker_refused: ['Камера не приняла звук: {{detail}}.', 'Kamera ovozni qabul qilmadi: {{detail}}.'],
  talk_ended: ['Связь с динамиком прервалась.', 'Karnay bilan aloqa uzildi.'],
  camera_address: [
    'Нужен адрес вида rtsp://login:password@192.168.1.64/Streaming/Channels/101',
    'Manzil namunasi: rtsp://login:password@192.168.1.64/Streaming/Channels/101',
  ],
  recorder_address: [
    'Нужен адрес http://login:password@host:port с паролем от 12 латинских букв и цифр',
    'http://login:password@host:port shaklida, kamida 12 ta harf va raqamli parol bilan kiriting',
  ],
};
