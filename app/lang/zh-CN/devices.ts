import type { devices as source } from '../en/devices';
import type { ChineseTranslation } from '../types';

export const devices: ChineseTranslation<typeof source> = {
  title: '设备',
  paired: '已配对',
  nearby: '附近的设备',
  kinds: { printer: '小票打印机', scale: '电子秤' },
  statuses: {
    unpaired: '未连接',
    connecting: '连接中',
    connected: '已连接',
    disconnected: '未连接',
  },
  connectionLost: '连接断了，正在自动重连。请确认设备已开机、就在附近。',
  reconnect: '重新连接',
  options: '{{name}} 的设置',
  forget: {
    action: '解除配对',
    title: '解除和 {{name}} 的配对？',
    printer: '重新配对之前，不会再打印小票。',
    scale: '重新配对之前，重量需要手动输入。',
    confirm: '解除配对',
  },
  printer: {
    test: '测试打印',
    testSent: '测试页已发送',
    compatibilityMode: '慢速打印',
    compatibilityHint: '小票乱码或只打一半时打开',
  },
  scale: {
    test: '测试称重',
    statuses: { stable: '稳定', unstable: '未稳定', outOfRange: '超出量程' },
    testResults: {
      passed: '称得 {{weight}}，电子秤可以用了。',
      noReading: '没收到重量，请把秤设成连续发送。',
      unstable: '重量还在跳，放稳后再试。',
      outOfRange: '请拿下秤上的东西，再把秤归零。',
      notPositive: '请先在秤上放点东西。',
    },
  },
  scan: {
    inProgress: '正在搜索',
    again: '重新搜索',
    signals: { strong: '信号强', fair: '信号一般', weak: '信号弱' },
    nothingFound: '没有搜到设备',
    nothingElseFound: '附近没有其他设备',
    nothingFoundHint: '请把打印机或电子秤开机、放在手机旁边，并断开它和其他手机的连接。设备需支持蓝牙 4.0 及以上。',
    locationOff: '这部手机要打开“位置信息”才能搜到蓝牙设备，请打开后重新搜索。',
    scanFailed: '搜索失败了，请过半分钟再试。',
  },
  pairing: {
    action: '配对',
    label: '配对 {{name}}',
    chooseKind: '{{name}} 是什么设备？',
    replaceTitle: '换掉 {{name}}？',
    replaceMessage: '这部手机将改用 {{name}}。',
    replace: '更换',
    succeeded: '{{name}} 已配对',
    unreachable: '连不上 {{name}}，请确认它已开机、就在附近，再试一次。',
    unsupported: {
      printer: '暂不支持 {{name}}，请使用支持 ESC/POS 的蓝牙小票机。',
      scale: '暂不支持 {{name}}，称重时可以手动输入重量。',
    },
  },
  bluetooth: {
    poweredOff: {
      title: '蓝牙没有打开',
      message: '从屏幕顶部下滑，打开蓝牙。配对过的设备会自动连上。',
    },
    unauthorized: {
      title: '需要蓝牙权限',
      ios: '请到设置里为开张收银打开“蓝牙”，才能连接打印机和电子秤。',
      android: '连接打印机和电子秤要用蓝牙。请到设置的“权限”里允许“附近的设备”，安卓 11 及以下请允许“位置信息”。',
    },
    unsupported: {
      title: '这部手机不支持低功耗蓝牙',
      message: '收银不受影响，只是不能打小票，重量需要手动输入。',
    },
  },
  printFailures: {
    bluetoothUnavailable: '蓝牙没打开或没有权限，打开后再补打。',
    unreachable: '连不上打印机，请确认它已开机、就在附近。',
    unsupportedDevice: '不支持这台打印机，请到“设备”里重新配对。',
    connectionLost: '打印机断开了，小票可能没打完。',
    paperOut: '打印机没纸了。',
    coverOpen: '打印机的盖子没盖好。',
    printerError: '打印机出故障了，请关机再开。',
  },
  photo: {
    title: '拍商品照片',
    shutter: '拍照',
    captureFailed: '没拍成功，请再试一次。',
    deniedMessage: '请到设置里为开张收银打开“相机”，或从相册选择。',
    failedMessage: '请重试，或从相册选择照片。',
  },
};
