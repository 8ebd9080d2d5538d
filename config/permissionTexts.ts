import type { Language } from '../src/constants/languages';

interface PermissionTexts {
  NSCameraUsageDescription: string;
  NSPhotoLibraryUsageDescription: string;
  /** Without it, "Save Image" in the share sheet terminates the app. */
  NSPhotoLibraryAddUsageDescription: string;
}

/** The explanations in the iOS permission prompts. Android prompts take no text from the app. */
export const PERMISSION_TEXTS: Record<Language, PermissionTexts> = {
  en: {
    NSCameraUsageDescription: 'Areole uses the camera to add photos to a plant’s timeline.',
    NSPhotoLibraryUsageDescription: 'Areole adds the photos you choose to a plant’s timeline.',
    NSPhotoLibraryAddUsageDescription: 'Areole saves the images you choose to your photo library.',
  },
  de: {
    NSCameraUsageDescription:
      'Areole verwendet die Kamera, um Fotos zur Zeitleiste einer Pflanze hinzuzufügen.',
    NSPhotoLibraryUsageDescription:
      'Areole fügt die ausgewählten Fotos zur Zeitleiste einer Pflanze hinzu.',
    NSPhotoLibraryAddUsageDescription:
      'Areole sichert die ausgewählten Bilder in deiner Mediathek.',
  },
  es: {
    NSCameraUsageDescription: 'Areole usa la cámara para añadir fotos al historial de una planta.',
    NSPhotoLibraryUsageDescription: 'Areole añade las fotos que elijas al historial de una planta.',
    NSPhotoLibraryAddUsageDescription: 'Areole guarda las imágenes que elijas en tu fototeca.',
  },
  fr: {
    NSCameraUsageDescription:
      'Areole utilise l’appareil photo pour ajouter des photos à l’historique d’une plante.',
    NSPhotoLibraryUsageDescription:
      'Areole ajoute les photos que vous choisissez à l’historique d’une plante.',
    NSPhotoLibraryAddUsageDescription:
      'Areole enregistre les images que vous choisissez dans votre photothèque.',
  },
  it: {
    NSCameraUsageDescription:
      'Areole usa la fotocamera per aggiungere foto alla cronologia di una pianta.',
    NSPhotoLibraryUsageDescription:
      'Areole aggiunge le foto che scegli alla cronologia di una pianta.',
    NSPhotoLibraryAddUsageDescription:
      'Areole salva le immagini che scegli nella tua libreria foto.',
  },
  'pt-BR': {
    NSCameraUsageDescription:
      'O Areole usa a câmera para adicionar fotos à linha do tempo de uma planta.',
    NSPhotoLibraryUsageDescription:
      'O Areole adiciona as fotos que você escolher à linha do tempo de uma planta.',
    NSPhotoLibraryAddUsageDescription:
      'O Areole salva as imagens que você escolher na sua fototeca.',
  },
  ja: {
    NSCameraUsageDescription: '植物の成長記録に写真を追加するためにカメラを使用します。',
    NSPhotoLibraryUsageDescription: '選択した写真を植物の成長記録に追加します。',
    NSPhotoLibraryAddUsageDescription: '選択した画像を写真ライブラリに保存します。',
  },
  ko: {
    NSCameraUsageDescription: '식물의 성장 기록에 사진을 추가하기 위해 카메라를 사용합니다.',
    NSPhotoLibraryUsageDescription: '선택한 사진을 식물의 성장 기록에 추가합니다.',
    NSPhotoLibraryAddUsageDescription: '선택한 이미지를 사진 보관함에 저장합니다.',
  },
  'zh-Hans': {
    NSCameraUsageDescription: 'Areole 使用相机拍摄照片，并添加到植物的成长记录中。',
    NSPhotoLibraryUsageDescription: 'Areole 会将你选择的照片添加到植物的成长记录中。',
    NSPhotoLibraryAddUsageDescription: 'Areole 会将你选择的图片存储到照片图库。',
  },
  'zh-Hant': {
    NSCameraUsageDescription: 'Areole 使用相機拍攝照片，並加入植物的成長紀錄。',
    NSPhotoLibraryUsageDescription: 'Areole 會將你選取的照片加入植物的成長紀錄。',
    NSPhotoLibraryAddUsageDescription: 'Areole 會將你選取的圖片儲存到照片圖庫。',
  },
};
