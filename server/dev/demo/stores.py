"""The demo stores: one for each industry. All names and phone numbers are invented."""

from dataclasses import dataclass
from typing import Any

from kaizhang.stores.models import Industry


@dataclass(frozen=True)
class DemoProduct:
    name: str
    category: str
    price_cents: int
    unit: str
    # The emoji whose image in `pictures/` is the product's photo.
    emoji: str
    stock: str | None = None
    is_service: bool = False


@dataclass(frozen=True)
class DemoStore:
    name: str
    industry: Industry
    owner_phone: str
    clerk_phone: str
    clerk_name: str
    products: list[DemoProduct]
    day_count: int = 3
    daily_sale_count: int = 4
    member_count: int = 4
    # The name, product, visit count and price of its visit card.
    visit_card: tuple[str, str, int, int] | None = None
    order_fields: dict[str, Any] | None = None


FRUIT_STORE = DemoStore(
    "果然鲜水果店",
    Industry.PRODUCE,
    owner_phone="13800138000",
    clerk_phone="13800138001",
    clerk_name="小林",
    day_count=30,
    daily_sale_count=8,
    member_count=12,
    visit_card=("鲜榨果汁 10 次卡", "鲜榨果汁", 10, 12000),
    products=[
        DemoProduct("红富士苹果", "时令", 1280, "kg", "🍎", "160"),
        DemoProduct("丹东草莓", "浆果", 2990, "盒", "🍓", "90"),
        DemoProduct("巨峰葡萄", "浆果", 3980, "kg", "🍇", "70"),
        DemoProduct("砂糖橘", "柑橘", 495, "斤", "🍊", "260"),
        DemoProduct("海南香蕉", "热带", 760, "kg", "🍌", "95"),
        DemoProduct("麒麟西瓜", "时令", 880, "kg", "🍉", "210"),
        DemoProduct("贵妃芒", "热带", 1980, "kg", "🥭", "80"),
        DemoProduct("车厘子", "浆果", 8900, "盒", "🍒", "44"),
        DemoProduct("云南蓝莓", "浆果", 1590, "盒", "🫐", "96"),
        DemoProduct("水蜜桃", "时令", 2360, "kg", "🍑", "46"),
        DemoProduct("猕猴桃", "时令", 390, "个", "🥝", "240"),
        DemoProduct("金钻凤梨", "热带", 1880, "个", "🍍", "48"),
        DemoProduct("库尔勒香梨", "时令", 1380, "kg", "🍐", "85"),
        DemoProduct("安岳柠檬", "柑橘", 250, "个", "🍋", "150"),
        DemoProduct("泰国椰青", "热带", 1290, "个", "🥥", "72"),
        DemoProduct("网纹蜜瓜", "时令", 1560, "kg", "🍈", "75"),
        DemoProduct("鲜果礼盒", "礼盒", 12800, "盒", "🎁", "60"),
        DemoProduct("鲜榨果汁", "现制", 1500, "杯", "🧃", is_service=True),
    ],
)

RETAIL_STORE = DemoStore(
    "衣尚服饰",
    Industry.RETAIL,
    owner_phone="13800138010",
    clerk_phone="13800138011",
    clerk_name="小周",
    products=[
        DemoProduct("纯棉T恤", "上装", 7900, "件", "👕", "60"),
        DemoProduct("羊毛大衣", "上装", 59900, "件", "🧥", "18"),
        DemoProduct("直筒牛仔裤", "下装", 16900, "条", "👖", "35"),
        DemoProduct("碎花连衣裙", "下装", 19900, "条", "👗", "20"),
        DemoProduct("羊绒围巾", "配饰", 12900, "条", "🧣", "25"),
        DemoProduct("棒球帽", "配饰", 4900, "顶", "🧢", "30"),
    ],
)

CONVENIENCE_STORE = DemoStore(
    "街角便利",
    Industry.CONVENIENCE,
    owner_phone="13800138020",
    clerk_phone="13800138021",
    clerk_name="小何",
    products=[
        DemoProduct("鲜牛奶 250ml", "饮品", 450, "盒", "🥛", "80"),
        DemoProduct("冰可乐", "饮品", 350, "杯", "🥤", "120"),
        DemoProduct("金枪鱼饭团", "鲜食", 650, "个", "🍙", "30"),
        DemoProduct("火腿三明治", "鲜食", 880, "个", "🥪", "24"),
        DemoProduct("黑巧克力", "零食", 1250, "块", "🍫", "50"),
        DemoProduct("卷纸 10 卷装", "日用", 2190, "提", "🧻", "20"),
    ],
)

RESTAURANT = DemoStore(
    "老街面馆",
    Industry.RESTAURANT,
    owner_phone="13800138030",
    clerk_phone="13800138031",
    clerk_name="阿芳",
    order_fields={"tableNo": "6"},
    products=[
        DemoProduct("红烧牛肉面", "主食", 2200, "碗", "🍜"),
        DemoProduct("咖喱鸡肉饭", "主食", 2400, "份", "🍛"),
        DemoProduct("鲜肉水饺", "主食", 1800, "份", "🥟"),
        DemoProduct("卤鸡腿", "小菜", 900, "只", "🍗"),
        DemoProduct("凉拌黄瓜", "小菜", 800, "份", "🥒"),
        DemoProduct("冰镇啤酒", "酒水", 800, "瓶", "🍺", "96"),
    ],
)

SALON = DemoStore(
    "青丝造型",
    Industry.SALON,
    owner_phone="13800138040",
    clerk_phone="13800138041",
    clerk_name="阿杰",
    visit_card=("洗剪吹 10 次卡", "洗剪吹", 10, 30000),
    products=[
        DemoProduct("洗剪吹", "美发", 3800, "次", "💇", is_service=True),
        DemoProduct("染发", "美发", 19800, "次", "🎨", is_service=True),
        DemoProduct("男士修面", "美发", 3000, "次", "💈", is_service=True),
        DemoProduct("面部护理", "美容", 12800, "次", "💆", is_service=True),
        DemoProduct("单色美甲", "美容", 6800, "次", "💅", is_service=True),
        DemoProduct("修护洗发水", "产品", 8800, "瓶", "🧴", "24"),
    ],
)

AUTO_SHOP = DemoStore(
    "顺达汽车快修",
    Industry.AUTO,
    owner_phone="13800138050",
    clerk_phone="13800138051",
    clerk_name="张师傅",
    visit_card=("洗车 10 次卡", "标准洗车", 10, 28000),
    order_fields={"licencePlate": "沪A12345"},
    products=[
        DemoProduct("标准洗车", "美容", 3500, "次", "🚗", is_service=True),
        DemoProduct("全车打蜡", "美容", 12800, "次", "✨", is_service=True),
        DemoProduct("保养工时", "维修", 8000, "次", "🔧", is_service=True),
        DemoProduct("全合成机油 4L", "配件", 29800, "桶", "🛢", "30"),
        DemoProduct("蓄电池 60Ah", "配件", 46000, "个", "🔋", "16"),
        DemoProduct("轮胎 205/55R16", "配件", 42000, "条", "🛞", "24"),
    ],
)

DEMO_STORES = [FRUIT_STORE, RETAIL_STORE, CONVENIENCE_STORE, RESTAURANT, SALON, AUTO_SHOP]
