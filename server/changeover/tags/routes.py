from apiflask import APIBlueprint

blueprint = APIBlueprint("tags", __name__)
