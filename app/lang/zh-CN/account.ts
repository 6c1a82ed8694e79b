import type { account as source } from '../en/account';
import type { ChineseTranslation } from '../types';

export const account: ChineseTranslation<typeof source> = {
  tabs: {
    Checkout: '收银',
    Members: '会员',
    Products: '商品',
    Marketing: '营销',
    Reports: '报表',
    More: '更多',
  },
  roles: {
    owner: '店主',
  },
  editions: {
    standard: '标准版',
    industry: '行业版',
  },
  industries: {
    retail: {
      name: '零售',
      features: '条码收银',
    },
    convenience: {
      name: '便利店',
      features: '连续扫码',
    },
    restaurant: {
      name: '餐饮',
      features: '桌号点单',
    },
    salon: {
      name: '美容美发',
      features: '次卡、技师',
    },
    produce: {
      name: '水果生鲜',
      features: '称重收银',
    },
    auto: {
      name: '汽修汽美',
      features: '车牌、技师',
    },
  },
  privacy: {
    title: '隐私说明',
    welcome: '欢迎使用开张收银',
    introduction: '开始之前，请先了解我们会用到哪些信息。',
    accept: '同意并继续',
    decline: '不同意',
    declinedTitle: '同意后才能使用',
    declinedMessage: '登录和记账都要用到这些信息。目前没有上传任何内容，不想使用的话直接关闭应用即可。',
    readAgain: '再看看',
    sections: {
      account: {
        title: '您的手机号',
        text: '用来接收验证码、确认您在店里的身份。网络地址仅用于限制验证码的发送次数。',
      },
      storeData: {
        title: '店铺的经营数据',
        text: '商品、订单和报表保存在服务器上，供本店员工使用。本机会缓存商品并检测网络状态，断网也能收银。',
      },
      members: {
        title: '会员的个人信息',
        text: '您录入的姓名、手机号、生日和车牌只供本店使用。录入前请先征得顾客同意。',
      },
      permissions: {
        title: '相机、相册和蓝牙',
        text: '扫码、添加商品图片、连接打印机或电子秤时才会申请。旧版安卓搜索蓝牙需要定位权限，我们不会读取您的位置。',
      },
      sharing: {
        title: '会提供给谁',
        text: '短信服务商会收到手机号，支付机构会收到金额和付款码。扫码由 Google ML Kit 在本机完成，它可能上报诊断信息，但不上传画面。没有广告。',
      },
      rights: {
        title: '您的权利',
        text: '店主可以在“更多”里导出数据，每个人都可以注销账号。会员的个人信息可以在会员详情里抹除。',
      },
    },
  },
  signIn: {
    slogan: '收款、会员、营销，一部手机就够了',
    phone: '手机号',
    phonePlaceholder: '请输入手机号',
    code: '验证码',
    codePlaceholder: '6 位数字',
    codeFormat: '请输入短信里的 6 位验证码',
    sendCode: '获取验证码',
    resendCode: '重新获取',
    resendInSeconds: '{{seconds}} 秒后重发',
    resendInMinutes: '{{minutes}} 分钟后重发',
    submit: '登录 / 注册',
    newNumberHint: '新手机号验证后即可开店',
    signedOut: {
      unauthorized: '登录已失效，请重新登录。如果账号被停用，请联系店主。',
      leftStore: '已退出店铺。重新登录可以开店或加入别的店。',
      accountDeleted: '账号已注销。',
    },
  },
  setup: {
    title: '开一家店',
    subtitle: '一分钟设置好，马上开始收款',
    name: '店铺名称',
    namePlaceholder: '会印在小票上',
    industry: '所属行业',
    industryRequired: '请选择所属行业',
    currency: '币种',
    currencyName: '人民币 CNY',
    submit: '开张',
    clerkHint: '是店员？请店主先添加你的手机号，再重新登录。',
    backToSignIn: '返回登录',
  },
  more: {
    industryEdition: '{{industry}}版',
  },
  signOut: {
    action: '退出登录',
    title: '退出登录？',
    message: '再次登录需要短信验证码。',
    offlineMessage: '现在没有网络，退出后要等联网才能重新登录收银。',
    queuedSales_other: '还有 {{count}} 单没上传，会留在本机，本店员工登录后自动上传。',
  },
};
