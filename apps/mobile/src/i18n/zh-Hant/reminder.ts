import type { Translation } from '../translation';

export const reminder: Translation<'reminder'> = {
  daily: {
    title: '每日提醒',
    description: '每天定時提醒你練習',
    time: '提醒時間',
    notificationTitle: '該練單字了',
    notificationBody: '花幾分鐘，練一練「{{name}}」。',
    hint: '點一下通知，就能練習所選的單字本。',
    emptySource: '「{{name}}」裡還沒有單字，新增後才能練習。',
  },
  interval: {
    title: '單字提醒',
    description: '每隔一段時間推播一個單字',
    frequency: '提醒間隔',
    minutes: '每 {{count}} 分鐘',
    dailyCount: '每天 {{count}} 則',
    activeFrom: '開始時間',
    activeTo: '結束時間',
    nextDay: '隔天 {{time}}',
    equalTimes: '開始和結束時間不能相同，請重新選擇。',
    notificationTitle: '記一個單字',
    lastNotificationLine: '這是最後一則了，開啟 App 即可繼續接收。',
    hint: '點一下通知，就能查看這個單字。每次開啟 App 都會排入新的提醒，太久沒開啟則會暫停。',
    emptySource: '「{{name}}」裡還沒有單字，新增後才會推播。',
  },
  source: '單字本',
  openOptions: '設定{{title}}',
  preview: {
    title: '通知預覽',
    next: '下一則：{{dateTime}}',
    tomorrow: '明天 {{time}}',
    turnedOff: '開啟後，你會收到這樣的通知',
    notAllowed: '允許通知後才能收到',
  },
  permission: {
    denied: '請在系統設定中允許通知',
    undetermined: '允許通知後，提醒才會生效',
    allow: '允許',
  },
  tap: {
    alreadyPracticing: '你已經在練習了，先完成這一組吧。',
    workInProgress: '這裡的操作還沒完成，現在離開不會保留。',
    practiceNow: '去練習',
  },
  scheduleFailed: '無法更新提醒，可能不會準時送達。',
};
